export { PhrasebookScreen as default } from "@/src/lib/components/phrasebook/phrasebook-screen";
