import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Grid, IconTile, Screen, SectionTitle, Text, Touchable} from '../../components';
import {sections} from './sections';

export function ManageScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen wide>
      {sections.map(({title, tone, links}) => (
        <Fragment key={title}>
          <SectionTitle title={t(title)} />
          <Grid>
            {links.map(([screen, label, icon]) => (
              <Touchable
                key={screen}
                className="grow flex-row items-center gap-2 rounded-lg border border-line bg-card p-2.5"
                onPress={() => navigation.navigate(screen)}>
                <IconTile icon={icon} tone={tone} size={40} />
                <Text variant="caption" weight="bold" tone="ink" className="flex-1">
                  {t(label)}
                </Text>
              </Touchable>
            ))}
          </Grid>
        </Fragment>
      ))}
    </Screen>
  );
}
