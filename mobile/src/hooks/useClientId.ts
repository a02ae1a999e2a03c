import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the life of a form, so that sending it again after a lost reply creates nothing twice. */
export const useClientId = (): string => useState(randomUUID)[0];
