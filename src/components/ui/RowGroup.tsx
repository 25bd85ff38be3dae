import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between each pair of children. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
