import type { FieldOnPageProps } from './fieldOnPageContract';

// On iOS and in a browser the field shares its touches as it is.
export const FieldOnPage = ({ children }: FieldOnPageProps) => children;
