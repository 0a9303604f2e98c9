import SegmentedControl from "../../../components/composites/SegmentedControl";
import { PERIODS } from "./queries";

const OPTIONS = Object.entries(PERIODS).map(([value, { label }]) => ({ value, label }));

export default function PeriodControl({ value, onChange }) {
  return <SegmentedControl label="Period" options={OPTIONS} value={value} onChange={onChange} />;
}
