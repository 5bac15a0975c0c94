import { Children, Fragment, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between them. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
