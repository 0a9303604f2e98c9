import { useSelector } from "react-redux";
import { selectIsOnline } from "../connectionSlice";

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
