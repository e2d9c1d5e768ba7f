import { createContext } from "react";

/** Submits the surrounding form. In a browser, Enter in any of its text fields calls it. */
export const SubmitFormContext = createContext<(() => void) | undefined>(undefined);
