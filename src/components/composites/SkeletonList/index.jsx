import Row from "../../primitives/Row";
import Skeleton from "../../primitives/Skeleton";
import Stack from "../../primitives/Stack";
import ListCard from "../ListCard";

const TITLE_WIDTHS = ["55%", "40%", "65%"];

export default function SkeletonList({ rowCount = 3 }) {
  return (
    <ListCard accessible role="progressbar" aria-label="Loading" aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} padding="lg">
          <Skeleton round width={40} height={40} />
          <Stack fill gap="sm">
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="80%" height={10} />
          </Stack>
        </Row>
      ))}
    </ListCard>
  );
}
