import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PlanThumbnail } from '@/components/drawing';
import { RoomShapeForm } from '@/components/editor/sheets/RoomShapeForm';
import {
  AppText,
  GRID_GAP,
  ListRow,
  ListSection,
  ModalSheet,
  radii,
  sizes,
  spacing,
  Touchable,
  useGridLayout,
  useTheme,
} from '@/components/ui';
import { addRoomShape, type RoomShape } from '@/domain/edits';
import { EMPTY_PLAN } from '@/domain/plan';
import { getUnusedPlanName } from '@/domain/planList';
import { PLAN_TEMPLATES } from '@/domain/templates';
import { useUnits } from '@/hooks/account';
import { usePlanImportGuard } from '@/hooks/photo/usePlanImportGuard';
import { usePlanList } from '@/hooks/sync';
import type { Plan } from '@/types/plan';

import { THUMBNAIL_ASPECT_RATIO } from './PlanCard';
import { usePlanCommands } from './usePlanCommands';

export function NewPlanChoices({ onCreated }: { onCreated: (planId: string) => void }): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const runImport = usePlanImportGuard();
  const units = useUnits();
  const { plans } = usePlanList();
  const commands = usePlanCommands();
  const { cardWidth } = useGridLayout(sizes.maxContentWidth);
  const templates = useMemo(
    () => PLAN_TEMPLATES.map((template) => ({ ...template, plan: template.createPlan() })),
    [],
  );
  const [isRoomFormOpen, setIsRoomFormOpen] = useState(false);
  const [pendingName, setPendingName] = useState<string | null>(null);

  async function createPlan(baseName: string, content: Plan): Promise<void> {
    if (pendingName) return;
    setPendingName(baseName);
    const name = getUnusedPlanName(
      baseName,
      plans.map((plan) => plan.name),
    );
    await commands.createPlan(name, content, onCreated);
    setPendingName(null);
  }

  function createRoomPlan(shape: RoomShape): void {
    const result = addRoomShape(EMPTY_PLAN, { shape });
    if (result.status === 'refused') return;
    setIsRoomFormOpen(false);
    void createPlan('My room', result.plan);
  }

  const getSpinner = (name: string): ReactElement | undefined =>
    name === pendingName ? <ActivityIndicator color={colors.accent} /> : undefined;

  return (
    <>
      <ListSection>
        <ListRow
          icon="pencil"
          title="Blank plan"
          subtitle="Draw the walls with a finger"
          trailing={getSpinner('My home')}
          onPress={() => createPlan('My home', EMPTY_PLAN)}
        />
        <ListRow
          icon="glyph-tape"
          title="A room by its measurements"
          subtitle="Pick a shape and type its sizes"
          trailing={getSpinner('My room')}
          onPress={() => setIsRoomFormOpen(true)}
        />
        <ListRow
          icon="camera-outline"
          tone="ai"
          title="From a photo"
          subtitle="AI reads a floor plan, for 1 credit"
          onPress={() => runImport(() => navigation.dispatch(StackActions.replace('PhotoToPlan')))}
        />
      </ListSection>
      <AppText role="heading" variant="title">
        Templates
      </AppText>
      <View style={styles.grid}>
        {templates.map(({ id, name, description, plan }) => (
          <Touchable
            key={id}
            aria-label={`${name}, ${description}`}
            onPress={() => createPlan(name, plan)}
            pressedScale={0.98}
            style={[styles.card, { width: cardWidth, backgroundColor: colors.card }]}
          >
            <View style={{ backgroundColor: colors.thumbnail }}>
              <PlanThumbnail
                plan={plan}
                width={cardWidth}
                height={Math.round(cardWidth / THUMBNAIL_ASPECT_RATIO)}
              />
              <View style={styles.spinner}>{getSpinner(name)}</View>
            </View>
            <View style={styles.details}>
              <AppText style={styles.name}>{name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {description}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      {isRoomFormOpen && (
        <ModalSheet
          title="Measure a room"
          subtitle="Inside sizes, from wall to wall"
          maxHeightRatio={0.95}
          onClose={() => setIsRoomFormOpen(false)}
        >
          <RoomShapeForm units={units} submitLabel="Create plan" onSubmit={createRoomPlan} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  card: { borderRadius: radii.lg - 2, overflow: 'hidden' },
  spinner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { padding: spacing.md },
  name: { fontWeight: '600', letterSpacing: -0.2 },
});
