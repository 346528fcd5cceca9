const list = (words: string): string[] => words.trim().split(/\s+/);

export const WORDS = list(`
  andén tuve cuchara lluvia pan comíais jefe azul vimos maleta sueldo era pie transbordo dije
  nómina cargador rojo hice abuela queso duermen ciudad reloj iré calle nieve fuisteis ojo perro
  alquiler pido sartén bufanda veo huelga fiebre aunque quiso lejos oveja bosque podrá pantalla
  miedo rebajas somos éxito guitarra uva vivían techo gafas harás retraso tos despacio van playa
  contraseña orgulloso estuvo talla sed empiezo ajo plaza tendréis ducha niebla grifo voy cinturón
  aduana reunión pudieron rodilla además bajo quieres pájaro isla teclado hablábamos alegre caja
  ves ocio leche verde dirán mercado llegar siesta trueno comes almohada falda vuelo salud
`);

export const STRESS_PAIRS = list(`
  hablo/habló hable/hablé papa/papá esta/está estas/estás hacia/hacía hablara/hablará
  hablaras/hablarás llego/llegó compro/compró trabajo/trabajó canto/cantó tomo/tomó paso/pasó
  llame/llamé deje/dejé miro/miró bebe/bebé cambio/cambió espero/esperó
`).map((pair) => pair.split("/"));

export const SENTENCES = [
  "El tren con destino a Sevilla saldrá de la vía doce.",
  "¿Me pone un café con leche, por favor?",
  "La biblioteca cerrará mañana a las tres de la tarde.",
  "Lo siento, no nos queda esa talla.",
  "Se esperan lluvias fuertes en el norte del país.",
  "¿Has probado a reiniciar el ordenador?",
  "Les recordamos que no se puede comer en las salas.",
  "Vale, gracias.",
  "Su paquete ya está en nuestra oficina.",
  "Me duele la garganta desde el jueves.",
  "Si desea hablar con un agente, no cuelgue.",
  "¿Algo más?",
  "El desayuno se sirve en la primera planta.",
  "Cuando lleguéis a la plaza, girad a la izquierda.",
  "Hemos tenido que aplazar la entrevista.",
  "¡Qué bien!",
  "Hay retenciones por un accidente cerca del aeropuerto.",
  "¿Cuánto cuesta el alquiler con los gastos incluidos?",
  "Trabajé cinco años en una agencia de viajes.",
  "Rogamos disculpen las molestias.",
];
