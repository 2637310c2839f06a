import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NoticeDetail } from './NoticeDetail';

export function NoticeScreen(): ReactNode {
  const { id, q, item } = useLocalSearchParams<{ id: string; q?: string; item?: string }>();
  return <NoticeDetail id={id} query={q} itemId={item} />;
}
