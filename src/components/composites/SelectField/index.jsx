import { useDisclosure } from "../../../utils/useDisclosure";
import PickerField from "../../primitives/PickerField";
import RadioList from "../RadioList";
import Sheet from "../Sheet";

export default function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(optionValue) {
    sheet.close();
    onChange(optionValue);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedOption?.label}
        icon={selectedOption?.icon}
        onPress={sheet.open}
        {...fieldProps}
      />
      <Sheet visible={sheet.isOpen} title={label} onClose={sheet.close}>
        <RadioList label={label} options={options} value={value} onChange={selectOption} />
      </Sheet>
    </>
  );
}
