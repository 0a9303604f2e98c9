import Icon from "../Icon";

const ICON_NAMES = {
  circle: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
};

/** Draws a checked state. The row around it carries the role and the state for screen readers. */
export default function CheckMark({ checked, shape = "circle", tone = "primary" }) {
  const iconName = ICON_NAMES[shape][checked ? "checked" : "unchecked"];
  return <Icon name={iconName} size={24} tone={checked ? tone : "secondary"} />;
}
