import type { IconName } from '@/components/ui/Icon';
import type { DailyType } from '@/domain/daily/items';

export const DAILY_TYPE_ICONS: Record<DailyType, IconName> = {
  first_check: 'sunny-outline',
  field_note: 'reader-outline',
  safety: 'shield-checkmark-outline',
};
