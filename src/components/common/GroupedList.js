import { SectionList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { GroupItem, GroupTitle } from './Group';
import { useBottomPadding } from './Screen';

/** A virtualized list of groups. Each of `sections` has a `key`, its `data` and an optional `title`. */
export function GroupedList({ renderRow, ...props }) {
  const paddingBottom = useBottomPadding();
  return (
    <SectionList
      initialNumToRender={16}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ paddingBottom }}
      renderSectionHeader={({ section }) =>
        section.title && <GroupTitle>{section.title}</GroupTitle>
      }
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <GroupItem index={index} itemCount={section.data.length}>
          {renderRow(item)}
        </GroupItem>
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ sectionGap: { height: spacing.md } });
