import type { BusinessType } from "@faunaday/shared/types/api";
import type { LucideIcon } from "lucide-react-native";
import Activity from "lucide-react-native/icons/activity";
import Car from "lucide-react-native/icons/car";
import House from "lucide-react-native/icons/house";
import PawPrint from "lucide-react-native/icons/paw-print";
import Scissors from "lucide-react-native/icons/scissors";
import Stethoscope from "lucide-react-native/icons/stethoscope";

export const BUSINESS_TYPE_ICONS: Record<BusinessType, LucideIcon> = {
  grooming: Scissors,
  boarding: House,
  breeder: PawPrint,
  clinic: Stethoscope,
  physio: Activity,
  freelance_vet: Car,
};
