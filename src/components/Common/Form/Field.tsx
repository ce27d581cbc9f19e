import type { ReactNode } from 'react';
import { Row, Stack } from '../Layout';
import { LiveRegion } from '../LiveRegion';
import { SoftText } from '../Text';

interface Props {
  label: string;
  aside?: string;
  fault?: string;
  children: ReactNode;
}

export function Field({ label, aside, fault, children }: Props) {
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <SoftText bold>{label}</SoftText>
        {aside !== undefined && <SoftText>{aside}</SoftText>}
      </Row>
      {children}
      {fault !== undefined && (
        <LiveRegion announcement={fault}>
          <SoftText role="alert" tone="challenging">
            {fault}
          </SoftText>
        </LiveRegion>
      )}
    </Stack>
  );
}
