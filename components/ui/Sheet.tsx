import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PaletteContext, themedStyles, useColors } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { IconButton } from './IconButton';
import { InputContext, type InputComponent } from './inputContext';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A sheet from the bottom edge. It is open for as long as it is rendered. */
export function Sheet(props: Props) {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <PaletteContext value={useColors()}>
        <Panel {...props} />
      </PaletteContext>
    </Overlay>
  );
}

const quickly = { duration: 180 };

function Panel({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - size.readableWidth) / 2);
  // The library's input throws in a browser, which needs no help with the keyboard.
  const Input = Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as InputComponent);

  return (
    <>
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        animationConfigs={quickly}
        topInset={insets.top + space.xxl}
        onClose={onClose}
        handleComponent={Handle}
        backgroundComponent={Background}
        style={{ marginHorizontal }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Column gap="md" style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            <Row spread>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <IconButton icon="close" label={t('common.dismiss')} onPress={onClose} />
            </Row>
            <InputContext value={{ Input }}>{children}</InputContext>
          </Column>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = themedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: '#02061799' },
  background: {
    backgroundColor: colors.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: space.sm,
    borderRadius: 2,
    backgroundColor: colors.fieldOutline,
  },
  content: { paddingHorizontal: space.lg },
}));
