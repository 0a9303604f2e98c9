import { Children, Fragment } from "react";
import Card from "../../primitives/Card";
import Divider from "../../primitives/Divider";

/** One card with a divider between its children. */
export default function ListCard({ children, ...cardProps }) {
  return (
    <Card padded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider inset /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
