import SignIn from ".";
import EnterName from "./EnterName";
import VerifyCode from "./VerifyCode";

export const signInRoutes = [
  {
    name: "SignIn",
    component: SignIn,
    areas: ["signedOut"],
    isInitial: true,
    help: {
      title: "Signing in",
      steps: [
        "Enter your email or mobile number and tap Send code. If you’re new, this creates your account.",
        "Invited to a team? Use the email or number that got the invitation.",
        "For a number from another country, start with + and the country code.",
      ],
    },
  },
  {
    name: "VerifyCode",
    component: VerifyCode,
    areas: ["signedOut"],
    help: {
      title: "Entering your code",
      steps: [
        "Type or paste the six digits. You’re signed in as soon as the last one is in.",
        "No message? Check your spam folder, then tap Resend code. Only the newest code works.",
        "Mistyped your email or number? Go back and fix it.",
      ],
    },
  },
  {
    name: "EnterName",
    component: EnterName,
    areas: ["onboarding"],
    isInitial: true,
    help: {
      title: "Adding your name",
      steps: [
        "Enter your own name. Your business’s name comes next.",
        "You can change it later in Settings.",
      ],
    },
  },
];
