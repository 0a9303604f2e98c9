import { useNavigation } from "@react-navigation/native";
import { formatCount } from "sentby-functions/contracts/formatting.js";
import { getFirstName } from "sentby-functions/contracts/names.js";
import ActionSheet from "../../../components/composites/ActionSheet";
import IconButton from "../../../components/primitives/IconButton";
import { getBlockerProps } from "../../../store/getBlockerProps";
import { useAccount } from "../../../store/hooks/useAccount";
import { useList } from "../../../store/hooks/useList";
import { useDisclosure } from "../../../utils/useDisclosure";
import { getSameMatchQuery } from "./queries";

/** The menu that corrects a matched `answer`. `operation` is a confirmed `unmatchReferralAnswer`. */
export default function MatchActions({ answer, operation }) {
  const navigation = useNavigation();
  const { businessId } = useAccount();
  const menu = useDisclosure();
  const sameMatches = useList(getSameMatchQuery(businessId, answer));
  const { customerId, customerName, referrerCustomerId, referrerName, referrerText } = answer;
  const firstName = getFirstName(customerName);

  function undoMatch(includeSameText) {
    const successMessage = ({ answerCount }) =>
      `${formatCount(answerCount, "match", "matches")} undone`;
    operation.execute({ customerId, referrerCustomerId, includeSameText }, { successMessage });
  }

  function removeAnswer() {
    const dialog = {
      title: `Remove ${firstName}’s answer?`,
      message: `It will no longer count toward ${referrerName}, and ${firstName} can be asked again.`,
      confirmLabel: "Remove",
      destructive: true,
    };
    operation.confirmAndExecute(
      dialog,
      { customerId, referrerCustomerId },
      { successMessage: "Answer removed" },
    );
  }

  const actions = [
    {
      label: "Choose someone else",
      icon: "swap-horizontal-outline",
      onPress: () => navigation.push("MatchAnswer", { customerId }),
    },
    referrerText
      ? {
          label: "Undo match",
          icon: "arrow-undo-outline",
          description: `Keeps “${referrerText}” as typed text`,
          onPress: () => undoMatch(false),
        }
      : { label: "Remove answer", icon: "trash-outline", destructive: true, onPress: removeAnswer },
    sameMatches.rows.length > 1 && {
      label: "Undo all identical answers",
      icon: "layers-outline",
      description: `Every “${referrerText}” matched to ${referrerName}`,
      onPress: () => undoMatch(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="create-outline"
        label={`Correct who sent ${firstName}`}
        loading={operation.isPending}
        {...getBlockerProps(operation.blocker)}
        onPress={menu.open}
      />
      <ActionSheet
        visible={menu.isOpen}
        title={`Not sent by ${referrerName}?`}
        actions={actions}
        onClose={menu.close}
      />
    </>
  );
}
