import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { uploadVideo } from '@/services/api/videos';

export function useVideoUpload() {
  const [fraction, setFraction] = useState(0);
  const upload = useMutation({
    mutationFn: (uri: string) => uploadVideo(uri, setFraction),
    onSettled: () => setFraction(0),
  });
  return { upload, fraction };
}
