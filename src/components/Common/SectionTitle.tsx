import { Row } from './Layout';
import { SoftText, Text } from './Text';
import { useStyles } from './style';

export function SectionTitle({ title, count }: { title: string; count?: string }) {
  return (
    <Row wrap style={useStyles().section}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {count !== undefined && <SoftText>{count}</SoftText>}
    </Row>
  );
}
