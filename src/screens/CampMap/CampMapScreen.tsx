import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChildSwitcher } from '../../components/students/ChildSwitcher';
import { StudentGate } from '../../components/students/StudentGate';
import {
  ActionButton,
  IconAction,
  ListLayout,
  MessageBanner,
  Row,
  useBottomClearance,
} from '../../components/ui';
import { useSelectedStudent } from '../../hooks/useStudents';
import { getAdapters } from '../../platform/adapters';
import { measureDistanceKm } from '../../rules/distance';
import type { Session } from '../../services/students';
import { floatingShadow, palette, radii, sizes, spacing } from '../../theme/tokens';
import { CampContactCard } from './CampContactCard';
import { useUserPosition } from './useUserPosition';

export function CampMapScreen() {
  const { t } = useTranslation();
  const { query, students } = useSelectedStudent();
  const hasSeveralSessions = new Set(students.map(({ sessionId }) => sessionId)).size > 1;
  const title = t('common.sections.map');
  return (
    <StudentGate title={title}>
      {({ session }) => (
        <ListLayout title={title} query={query} toolbar={hasSeveralSessions && <ChildSwitcher />}>
          <CampOverview key={`${session.campLat},${session.campLng}`} session={session} />
        </ListLayout>
      )}
    </StudentGate>
  );
}

function CampOverview({ session }: { session: Session }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const { map, system } = getAdapters();
  const camp = { latitude: session.campLat, longitude: session.campLng };
  const [framedPoints, setFramedPoints] = useState([camp]);
  const { position, isDenied, isLocating, locateUser } = useUserPosition();

  async function showUser() {
    const coordinates = await locateUser();
    if (coordinates) setFramedPoints([camp, coordinates]);
  }

  return (
    <>
      {map.MapCanvas && (
        <View style={styles.map}>
          <map.MapCanvas
            camp={camp}
            campName={session.name}
            showsUser={position !== undefined}
            framedPoints={framedPoints}
          />
          <Row style={styles.controls}>
            <View style={styles.control}>
              <IconAction
                icon="flag"
                label={t('campMap.showCamp')}
                onPress={() => setFramedPoints([camp])}
              />
            </View>
            {!isDenied && (
              <ActionButton
                isCompact
                variant="light"
                icon="locate"
                label={t('campMap.myLocation')}
                isBusy={isLocating}
                onPress={showUser}
                style={styles.control}
              />
            )}
          </Row>
        </View>
      )}
      <ScrollView
        style={styles.details}
        contentContainerStyle={[styles.detailContent, { paddingBottom }]}>
        {!map.MapCanvas && (
          <MessageBanner tone="navy" icon="map-outline" message={t('campMap.noMap')} />
        )}
        {map.MapCanvas && isDenied && (
          <MessageBanner
            tone="amber"
            icon="locate"
            message={t('common.permissions.location.hint')}
            action={{ label: t('common.permissions.openSettings'), onPress: system.openSettings }}
          />
        )}
        <CampContactCard
          session={session}
          distanceKm={position && measureDistanceKm(position, camp)}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    minHeight: 120,
    marginHorizontal: sizes.screenMargin,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: palette.line,
  },
  // The bottom left corner belongs to the map vendor's logo.
  controls: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  control: { borderRadius: radii.pill, ...floatingShadow },
  details: { flexGrow: 0, flexShrink: 1 },
  detailContent: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
});
