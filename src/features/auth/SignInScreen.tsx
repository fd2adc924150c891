import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, images, radii, sizes, spacing } from '@/design-system';
import { layoutStyles, Text, useBottomPadding, Wordmark } from '@/ui';

import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';

// Lengths of the 1:2 picture, as multiples of its width.
const HIDDEN_GROUND_RATIO = 0.57;
const MIN_VISIBLE_RATIO = 0.78;

export function SignInScreen(): ReactNode {
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  // The inset keeps both heads below the status bar.
  const minHeight = useSafeAreaInsets().top + width * MIN_VISIBLE_RATIO + radii.sheet;
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.button * 2}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.pictureArea, { minHeight }]}>
        <Image
          accessibilityLabel="A child and her grandmother sing to a speckled egg at sunset."
          source={images.signIn}
          style={[
            styles.picture,
            { width, height: width * 2, bottom: radii.sheet - width * HIDDEN_GROUND_RATIO },
          ]}
        />
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <View style={[layoutStyles.column, styles.form]}>
          <View>
            <Wordmark fontSize={32} />
            <Text variant="body" color="textSecondary" isCentered>
              Picture books starring your child.
            </Text>
          </View>
          <EmailForm />
          <ProviderButtons />
          <Text variant="caption" color="textMuted" isCentered>
            For parents. No ads. Three stories free.
          </Text>
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  scrollContent: { flexGrow: 1 },
  pictureArea: { flexGrow: 1, overflow: 'hidden' },
  picture: { position: 'absolute' },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  form: { gap: spacing.md },
});
