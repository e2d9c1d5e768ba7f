export { LostRecordsScreen as default } from "@/features/restore/LostRecordsScreen";
