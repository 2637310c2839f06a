import type { ItemKind } from '@otayori/core/wire/reading';
import * as Backpack from 'lucide-react-native/icons/backpack';
import * as FilePen from 'lucide-react-native/icons/file-pen-line';
import * as Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { kindName } from '../i18n/wording';
import type { Glyph } from './Icon';
import { Mark } from './Slip';

export const KIND_ICONS: Record<ItemKind, Glyph> = { event: Flag, bring: Backpack, submit: FilePen };

export function KindLabel({ kind }: { kind: ItemKind }): ReactNode {
  return <Mark icon={KIND_ICONS[kind]} label={kindName(kind)} />;
}
