import type { ReactNode } from 'react';
import { Row, Stack } from '../Layout';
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
        <SoftText role="alert" aria-live="assertive" tone="challenging">
          {fault}
        </SoftText>
      )}
    </Stack>
  );
}
