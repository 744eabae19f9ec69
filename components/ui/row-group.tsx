import { Children, type ReactElement, type ReactNode } from "react";

import { Card } from "./card";
import { Divider } from "./divider";

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card padding="none">
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}
