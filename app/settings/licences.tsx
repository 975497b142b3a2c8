import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { LICENCE_ENTRIES, type LicenceEntry } from '@/components/settings/licenceCatalog';
import { ListRow } from '@/components/settings/ListRow';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export default function LicencesRoute(): ReactElement {
  return (
    <ScreenFrame title="Licences">
      <FlatList
        data={LICENCE_ENTRIES}
        keyExtractor={(entry) => entry.name}
        renderItem={({ item }) => <LicenceRow entry={item} />}
      />
    </ScreenFrame>
  );
}

function LicenceRow({ entry: { name, licence } }: { entry: LicenceEntry }): ReactElement {
  return (
    <ListRow
      role="button"
      aria-label={`${name}, ${licence}`}
      trailing={<AppIcon name="chevron-right" color="secondaryText" />}
      onPress={() => router.navigate({ pathname: '/settings/licence', params: { name } })}
    >
      <AppText variant="button">{name}</AppText>
      <AppText variant="detail" color="secondaryText">
        {licence}
      </AppText>
    </ListRow>
  );
}
