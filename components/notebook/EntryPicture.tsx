import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useKeptPicture } from '@/components/picture/useKeptPicture';
import { ZoomablePicture } from '@/components/picture/ZoomablePicture';
import { Tinted } from '@/components/ui/Tinted';
import { useLook } from '@/context/look';
import type { Size } from '@/lib/drawing';
import type { NotebookEntry } from '@/lib/records/entry';

import { AngleMarks } from './AngleMarks';

export function EntryPicture({ entry: { imageUri, pictureAngle } }: { entry: NotebookEntry }): ReactNode {
  const { tw } = useLook();
  const uri = useKeptPicture(imageUri);
  if (uri === null) return null;
  const marks = (size: Size): ReactNode =>
    pictureAngle && (
      <Tinted scheme="dark">
        <AngleMarks angle={pictureAngle} {...size} />
      </Tinted>
    );
  return (
    <View style={tw('h-90 overflow-hidden rounded-3xl bg-black')}>
      {uri !== undefined && <ZoomablePicture uri={uri} label="Saved picture" marks={marks} />}
    </View>
  );
}
