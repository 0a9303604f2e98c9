import IconTile from "../../primitives/IconTile";
import ListRow from "../ListRow";
import Sheet from "../Sheet";

function getActionTones({ disabled, destructive }) {
  if (disabled) return { iconTone: "neutral", titleTone: "secondary" };
  if (destructive) return { iconTone: "error", titleTone: "error" };
  return { iconTone: "primary", titleTone: "default" };
}

export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet padded={false} onClose={onClose} {...sheetProps}>
      {actions.filter(Boolean).map((action) => {
        const { iconTone, titleTone } = getActionTones(action);
        return (
          <ListRow
            key={action.label}
            aria-label={action.label}
            hint={action.description}
            leading={action.icon ? <IconTile icon={action.icon} tone={iconTone} /> : null}
            title={action.label}
            titleTone={titleTone}
            subtitle={action.description}
            disabled={action.disabled}
            onPress={() => runAction(action)}
          />
        );
      })}
    </Sheet>
  );
}
