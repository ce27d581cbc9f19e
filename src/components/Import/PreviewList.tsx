import { View } from 'react-native';
import { useWords } from '../../i18n/useWords';
import type { ParsedFile } from '../../services/transfer/parseResult';
import type { PreviewHike } from '../../services/transfer/preview';
import { Card, Row, Stack } from '../Common/Layout';
import { List } from '../Common/List';
import { Note } from '../Common/Note';
import { SectionTitle } from '../Common/SectionTitle';
import { Stat } from '../Common/Stat';
import { ParseErrorRow } from './ParseErrorRow';
import { PreviewHikeRow, type PreviewHikeHandlers } from './PreviewHikeRow';
import { buildSections, type Section } from './sections';
import { styles } from './style';

interface Props extends PreviewHikeHandlers {
  hikes: readonly PreviewHike[];
  files: readonly ParsedFile[];
  notes: string[];
}

export function PreviewList({ hikes, files, notes, onChange, onEdit }: Props) {
  const { t, format } = useWords();
  const sections = buildSections(hikes, files);

  function renderItem({ item }: { item: Section | Section['rows'][number] }) {
    if ('cause' in item) return <ParseErrorRow error={item} />;
    if ('status' in item) return <PreviewHikeRow hike={item} onChange={onChange} onEdit={onEdit} />;
    return (
      <View style={styles.listItem}>
        <SectionTitle
          title={t(`transfer.group.${item.key}`)}
          count={format.number(item.rows.length)}
        />
      </View>
    );
  }

  return (
    <List
      testID="import-preview"
      tabIndex={0}
      data={sections.flatMap((section) => [section, ...section.rows])}
      renderItem={renderItem}
      ListHeaderComponent={
        <Card testID="import-summary" style={styles.listItem}>
          <Row wrap gap="xl" style={styles.counts}>
            {sections.map(({ key, rows }) => (
              <Stat
                key={key}
                variant="number"
                value={format.number(rows.length)}
                label={t(`transfer.group.${key}`)}
              />
            ))}
          </Row>
          <Stack gap="xs">
            {notes.map((note) => (
              <Note key={note}>{note}</Note>
            ))}
          </Stack>
        </Card>
      }
    />
  );
}
