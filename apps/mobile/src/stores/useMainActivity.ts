import { useAccess } from "./access";

export type MainActivity = "appointments" | "stays" | "breeding";

/** The work that the member does most. A kennel or a breeder books appointments only rarely. */
export function useMainActivity(): MainActivity {
  const access = useAccess();
  if (access.grooming || access.clinical) return "appointments";
  if (access.boarding) return "stays";
  return access.breeding ? "breeding" : "appointments";
}
