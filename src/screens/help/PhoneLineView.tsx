import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { AppText } from '../../components/text/AppText';
import { createDialUrl, type PhoneLine } from '../../domain/help/helplines';
import { useFormatters } from '../../hooks/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { colors } from '../../theme/colors';

const NO_BREAK_SPACE = '\u00a0';

interface PhoneLineViewProps {
  line: PhoneLine;
  variant: 'primary' | 'destructive';
}

/** A number that can be read and copied, its caveats, and a button that dials it. */
export function PhoneLineView({ line, variant }: PhoneLineViewProps) {
  const { t } = useTranslation();
  const { isolateText, joinDetails } = useFormatters();
  const { openUrl, hasFailed } = useOpenUrl();
  // "116 123" must neither wrap nor read "123 116" in right-to-left text.
  const number = isolateText(line.number.replace(/ /g, NO_BREAK_SPACE));

  return (
    <>
      <View>
        <AppText
          selectable
          variant="title"
          maxScale={1}
          language="en"
          align="center"
        >
          {number}
        </AppText>
        {line.name ? (
          <AppText weight="semiBold" language="en" align="center">
            {isolateText(line.name)}
          </AppText>
        ) : null}
        {line.notes.length > 0 && (
          <AppText variant="caption" align="center" color={colors.textBody}>
            {joinDetails(line.notes.map(note => t(`talk.note.${note}`)))}
          </AppText>
        )}
      </View>
      <Button
        variant={variant}
        icon="call"
        label={t('talk.call', { number })}
        onPress={() => openUrl(createDialUrl(line))}
      />
      {hasFailed && (
        <Notice variant="warning" message={t('talk.callFailed', { number })} />
      )}
    </>
  );
}
