import CreateBusiness from ".";

export const createBusinessRoutes = [
  {
    name: "CreateBusiness",
    component: CreateBusiness,
    areas: ["picker", "business", "personal"],
    help: {
      title: "Creating a business",
      steps: [
        "Enter the name and phone number that your customers know, and choose a category.",
        "Tap Service area, then use your location or type your town. Set how far you serve with − and +.",
        "The address and logo can wait. You can change everything later in Business profile.",
      ],
    },
  },
];
