import Columns from "../../../components/composites/Columns";
import Card from "../../../components/primitives/Card";
import Skeleton from "../../../components/primitives/Skeleton";
import Stack from "../../../components/primitives/Stack";
import { sizes } from "../../../utils/theme";

function CardSkeleton() {
  return (
    <Card>
      <Skeleton width="40%" height={28} />
      <Skeleton width="25%" height={36} />
      <Skeleton width="100%" height={156} />
    </Card>
  );
}

export default function InsightsSkeleton() {
  return (
    <Stack accessible aria-busy role="progressbar" aria-label="Loading">
      <Skeleton width="100%" height={sizes.touchTarget} />
      <Columns>
        <CardSkeleton />
        <CardSkeleton />
      </Columns>
    </Stack>
  );
}
