import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import type { ScreenProps } from '../../core/routes';
import { NATIVE_LANGUAGES } from '../../domain/languages';
import { UI_LANGUAGES } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { changeSettings } from '../../stores/settings';
import { Header } from '../common/Header';
import { Page } from '../common/Page';
import { ScrollArea } from '../common/ScrollArea';
import { LanguageRow } from '../settings/LanguageRow';
import { SettingsGroup } from '../settings/SettingsGroup';
import { StorageGroup } from '../settings/StorageGroup';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);

  return (
    <Page header={<Header title={t('settings.title')} />}>
      <ScrollArea gap={18}>
        <SettingsGroup heading={t('settings.language')}>
          <LanguageRow
            icon="language"
            label={t('settings.interface')}
            languages={UI_LANGUAGES}
            chosen={settings.uiLanguage}
            onChoose={uiLanguage =>
              void dispatch(changeSettings({ uiLanguage }))
            }
          />
          <LanguageRow
            icon="text-outline"
            label={t('settings.mySubtitles')}
            languages={NATIVE_LANGUAGES}
            chosen={settings.nativeLanguage}
            onChoose={nativeLanguage =>
              void dispatch(changeSettings({ nativeLanguage }))
            }
          />
        </SettingsGroup>
        <StorageGroup onErased={navigation.popToTop} />
        <View style={styles.about}>
          <Logo squareSize={8.5} />
          <Text type="subheading">{t('common.appName')}</Text>
          <Text type="small" colour="quiet" isCentred>
            {t('settings.privacy')}
          </Text>
          <Text type="figure" colour="quiet">
            {t('settings.version', { version: appConfig.expo.version })}
          </Text>
        </View>
      </ScrollArea>
    </Page>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: 6, marginTop: 'auto', paddingBottom: 8 },
});
