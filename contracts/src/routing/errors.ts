import type { ErrorTable } from "../core/errors.ts"

export const routingErrors = {
  start_outside_town: {
    status: 422,
    tr: "Başlangıç noktası {town} dışında. Yalnızca şehir içinde rota oluşturabiliyoruz.",
    en: "The starting point is outside {town}. We can only plan routes within the town.",
  },
  destination_outside_town: {
    status: 422,
    tr: "Varış noktası {town} merkezine çok uzak. Yalnızca şehir içinde rota oluşturabiliyoruz.",
    en: "The destination is outside {town}. We can only plan routes within the town.",
  },
  no_timetable: {
    status: 404,
    tr: "Güncel otobüs tarifesi olmadığı için otobüslü rota oluşturulamıyor.",
    en: "There is no current bus timetable to plan with.",
  },
  too_close_for_bus: {
    status: 404,
    tr: "Yürüme mesafesinde; otobüse gerek yok.",
    en: "It is a short walk, so no bus is needed.",
  },
  no_stop_nearby: {
    status: 404,
    tr: "Başlangıç ya da varış noktasına yürüme mesafesinde durak yok.",
    en: "There is no bus stop within walking distance of the start or the destination.",
  },
  no_bus_route: {
    status: 404,
    tr: "Önümüzdeki {hours} saat içinde sizi oraya ulaştıracak bir otobüs yok.",
    en: "No bus can get you there in the next {hours} hours.",
  },
} as const satisfies ErrorTable
