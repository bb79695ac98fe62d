import { createContext } from 'react';
import type { Theme } from './themes';
import { createTypography } from './typography';

export const TypographyContext = createContext<Pick<Theme, 'fontScale' | 'typography'>>({
  fontScale: 1,
  typography: createTypography(1),
});
