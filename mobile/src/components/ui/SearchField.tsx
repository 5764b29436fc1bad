import { useTranslation } from '../../locales';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
};

export function SearchField({ value, onChangeText, placeholder, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      returnKeyType="search"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
