import { Image } from 'expo-image';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner, Footnote, IconButton, LinkButton, Spinner } from '@/component/common';
import { authorisedImage } from '@/services/api';
import { useCramped } from '@/utils/useCramped';

/** Large enough to read the small print of an A4 page. */
const ENLARGED = { width: 1200, height: 1200 };

export type PhotoState = 'loading' | 'shown' | 'failed';

interface Props {
  path: string;
  label: string;
  state: PhotoState;
  onChange: (state: PhotoState) => void;
}

/** Never cached, so that each look reaches the server and is recorded. */
export function DocumentPhoto({ path, label, state, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const height = useCramped() ? 200 : 320;
  const source = useMemo(() => authorisedImage(path), [path]);
  const frame = useRef<ScrollView>(null);
  const showMiddle = (_width: number, whole: number): void =>
    frame.current?.scrollTo({ y: (whole - height) / 2, animated: false });
  if (state === 'failed') {
    const retry = <LinkButton label={t('common.retry')} onPress={() => onChange('loading')} />;
    return <Banner tone="danger" icon="alert-circle" title={t('agent.drivers.photoFailed')} trailing={retry} />;
  }
  return (
    <>
      <View className="overflow-hidden rounded-card bg-field" style={{ height }}>
        <ScrollView ref={frame} nestedScrollEnabled onContentSizeChange={showMiddle}>
          <ScrollView horizontal contentContainerStyle={enlarged ? ENLARGED : { flexGrow: 1, height }}>
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              onLoad={() => onChange('shown')}
              onError={() => onChange('failed')}
              style={StyleSheet.absoluteFill}
            />
          </ScrollView>
        </ScrollView>
        {state === 'loading' && (
          <View className="absolute inset-0">
            <Spinner />
          </View>
        )}
        <View className="absolute right-3 top-3">
          <IconButton
            tone="white"
            icon={enlarged ? 'contract' : 'expand'}
            label={t(enlarged ? 'agent.drivers.zoomOut' : 'agent.drivers.zoomIn')}
            onPress={() => setEnlarged(!enlarged)}
          />
        </View>
      </View>
      <Footnote icon="eye-outline" text={t('agent.lookRecorded')} />
    </>
  );
}
