import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { Dialog } from '../../components/dialogs/Dialog';
import { Seal } from '../../components/marks/Seal';
import { Page } from '../../components/page/Page';
import { Group } from '../../components/rows/Group';
import { PickerRow } from '../../components/rows/PickerRow';
import { Row } from '../../components/rows/Row';
import { Text } from '../../components/text/Text';
import strokesLicence from '../../generated/strokesLicence.json';
import { en } from '../../locales/en';
import { useServices } from '../../state/useStores';
import { SPACE } from '../../theme/tokens';

const words = en.settings.about;

export function AboutScreen(): ReactElement {
  const { weather } = useServices();
  return (
    <Page title={words.title}>
      <View style={styles.masthead}>
        <Seal text={words.seal} glyphSize={24} />
        <View>
          <Text variant="display">{en.common.appName}</Text>
          <Text variant="caption" tone="softInk">
            {words.version(version)}
          </Text>
        </View>
      </View>
      <Group title={words.privacy}>
        <View style={styles.prose}>
          <Text>{words.plans}</Text>
          <Text>{weather ? words.forecast : words.noForecast}</Text>
        </View>
      </Group>
      <Group title={words.art}>
        <View style={styles.prose}>
          <Text>{words.madeByCode}</Text>
        </View>
      </Group>
      <Group title={words.credits}>
        {weather ? <Row {...words.forecastSource} /> : null}
        {words.sources.map((source) => (
          <Row key={source.label} {...source} />
        ))}
        <PickerRow
          {...words.strokeSource}
          value=""
          renderDialog={(close) => <StrokeLicence onClose={close} />}
        />
      </Group>
    </Page>
  );
}

function StrokeLicence({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog title={words.strokeLicence} closeLabel={en.common.close} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.prose}>
        <Text variant="caption">{strokesLicence.text}</Text>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.l,
    padding: SPACE.xl,
  },
  prose: { padding: SPACE.l, gap: SPACE.m },
});
