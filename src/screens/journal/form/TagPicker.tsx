import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { AppText } from '../../../components/text/AppText';
import {
  JOURNAL_TAGS,
  type JournalDraft,
} from '../../../domain/schemas/journal';
import { useAppData } from '../../../hooks/useAppData';
import { CustomTagSheet } from './CustomTagSheet';

interface TagPickerProps extends Pick<JournalDraft, 'tags' | 'customTags'> {
  onChange(changes: Partial<JournalDraft>): void;
}

function toggleTag<Tag>(tags: readonly Tag[], tag: Tag): Tag[] {
  return tags.includes(tag)
    ? tags.filter(otherTag => otherTag !== tag)
    : [...tags, tag];
}

function TagPickerView({ tags, customTags, onChange }: TagPickerProps) {
  const { t } = useTranslation();
  const offeredNames = useAppData(data => data.journalTagNames);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // An entry can carry a tag that is no longer offered.
  const customNames = [...new Set([...offeredNames, ...customTags])];
  return (
    <View>
      <AppText role="heading" variant="label">
        {t('journal.tags.title')}
      </AppText>
      <ChipGroup>
        {JOURNAL_TAGS.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={t(`journal.tag.${tag}`)}
            isSelected={tags.includes(tag)}
            onPress={() => onChange({ tags: toggleTag(tags, tag) })}
          />
        ))}
        {customNames.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={customTags.includes(name)}
            onPress={() =>
              onChange({ customTags: toggleTag(customTags, name) })
            }
          />
        ))}
        <Chip
          role="button"
          icon="add"
          label={t('journal.tags.own')}
          onPress={() => setIsSheetVisible(true)}
        />
      </ChipGroup>
      <CustomTagSheet
        isVisible={isSheetVisible}
        onAdd={name =>
          onChange({ customTags: [...new Set([...customTags, name])] })
        }
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

export const TagPicker = memo(TagPickerView);
