import QueryFallback from "../../../components/composites/QueryFallback";
import Screen from "../../../components/composites/Screen";
import SkeletonList from "../../../components/composites/SkeletonList";

export const ACCOUNT_LOADING_HELP = {
  title: "Opening your account",
  steps: [
    "The first time you open an account on this device, Sentby needs a connection.",
    "After that it opens at once, also offline.",
    "To open a different account, tap the name under the title.",
  ],
};

/** Stands in for the navigator until `query`, a document of the chosen account, has loaded. */
export default function AccountLoading({ query }) {
  const skeleton = <SkeletonList rowCount={5} />;
  return (
    <Screen title="Sentby">
      <QueryFallback query={query} skeleton={skeleton} empty={skeleton} />
    </Screen>
  );
}
