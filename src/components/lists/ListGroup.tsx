import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { SectionLabel } from '@/components/text/SectionLabel';
import { cn } from '@/utils/cn';

type ListGroupProps = { title?: string; className?: string; children: ReactNode };

export function ListGroup({ title, className, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className={cn('gap-2', className)}>
      {title ? <SectionLabel label={title} /> : null}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
