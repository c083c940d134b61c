import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/themedStyles';
import { contentWidth, radius, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { Overlay } from './Overlay';
import { Row } from './Stack';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, shown while mounted. */
export function ModalSheet({ title, onClose, footer, children }: ModalSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + space.xxl }]}>
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }]}>
          <Row style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: contentWidth.readable,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.card,
  },
  header: { paddingLeft: space.xl, paddingRight: space.sm, paddingVertical: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.xl },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg },
}));
