import { createStyles, MIN_TOUCH_SIZE, radii } from '@/theme';

/** The header, the rows and their skeletons share these, so that their columns line up. */
export const useTableStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingRight: 10, backgroundColor: colors.surface },
  bodyRow: { minHeight: 64, borderTopWidth: 1, borderTopColor: colors.divider, overflow: 'hidden' },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  checkboxCell: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  rank: { width: 52 },
  testScore: { width: 60 },
  match: { width: 48 },
}));
