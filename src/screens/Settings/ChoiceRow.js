import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Dialog,
  Group,
  IconBadge,
  ListRow,
  Text,
} from '../../components/common';
import { RadioMark } from '../../components/RadioMark';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSetting } from '../../hooks/useSetting';

/** Shows the setting `name`, and opens a dialog to select one of `options`. */
export function ChoiceRow({ name, icon, options }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [value, setValue] = useSetting(name);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${name}.title`);
  const getOptionLabel = option => t(`settings.${name}.options.${option}`);
  const closeDialog = () => setIsOpen(false);

  function selectOption(option) {
    setValue(option);
    closeDialog();
  }

  return (
    <>
      <ListRow
        hasChevron
        label={`${title}: ${getOptionLabel(value)}`}
        title={title}
        subtitle={hasLargeText && getOptionLabel(value)}
        leading={<IconBadge icon={icon} />}
        trailing={
          !hasLargeText && (
            <Text variant="caption" color="textSecondary">
              {getOptionLabel(value)}
            </Text>
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={closeDialog}>
          <View role="radiogroup" aria-label={title}>
            <Group>
              {options.map(option => (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === value}
                  label={getOptionLabel(option)}
                  title={getOptionLabel(option)}
                  trailing={<RadioMark isSelected={option === value} />}
                  onPress={() => selectOption(option)}
                />
              ))}
            </Group>
          </View>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
