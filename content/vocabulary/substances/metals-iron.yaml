families: [metals, mineral-dusts]
classes:
  - id: iron-particles
    label: particules de fer ou d'oxydes de fer
    links: { RG-44: particules de fer ou d'oxydes de fer }
  - id: iron-oxides
    label: oxydes de fer
    links:
      RG-44: particules de fer ou d'oxydes de fer
      RG-94: poussières ou de fumées d'oxyde de fer
  - id: iron-ores
    label: minerais de fer
    links:
      RG-44: traitement des minerais de fer
      RG-44bis: Travaux effectués au fond dans les mines de fer
      RG-94: traitement des minerais de fer
entries:
  - name: fer
    cas: { 7439-89-6: sandre }
    synonyms: [poussières de fer, fumées de fer, poudre de fer, limaille de fer, iron]
    classes: [iron-particles]
  - name: acier
    synonyms: [acier doux, poussières d'acier, poussières de fonte, steel]
    classes: [iron-particles]
  - name: acier inoxydable
    synonyms: [inox, stainless steel]
    classes: [iron-particles]
  - name: calamine de laminage
    cas: { 65996-74-9: tsca }
    synonyms: [battitures, mill scale]
    classes: [iron-particles]
  - name: ocre
    synonyms: [terre d'ocre, ochre]
    classes: [iron-particles]
    links: { RG-44: traitement des minerais de fer et de l'ocre }
  - name: oxyde de fer
    cas: { 1332-37-2: tsca }
    synonyms: [fumées d'oxyde de fer, poussières de rouille, iron oxide]
    classes: [iron-oxides]
  - name: trioxyde de difer
    cas: { 1309-37-1: tsca }
    synonyms:
      [oxyde ferrique, oxyde de fer rouge, sesquioxyde de fer, rouge à polir, Fe2O3, ferric oxide]
    classes: [iron-oxides]
  - name: tétraoxyde de trifer
    cas: { 1317-61-9: tsca, 12227-89-3: tsca }
    synonyms: [oxyde de fer noir, Fe3O4, Pigment Black 11, triiron tetraoxide]
    classes: [iron-oxides]
  - name: monoxyde de fer
    cas: { 1345-25-1: tsca }
    synonyms: [oxyde ferreux, ferrous oxide]
    classes: [iron-oxides]
  - name: oxyhydroxyde de fer
    cas: { 20344-49-4: tsca, 51274-00-1: tsca }
    synonyms: [oxyde de fer jaune, Pigment Yellow 42, iron hydroxide oxide]
    classes: [iron-oxides]
  - name: minerai de fer
    cas: { 65996-65-8: tsca }
    synonyms: [minette de Lorraine, iron ore]
    classes: [iron-ores]
  - name: hématite
    cas: { 1317-60-8: tsca }
    classes: [iron-ores]
  - name: magnétite
    cas: { 1309-38-2: tsca }
    classes: [iron-ores]
  - name: goethite
    cas: { 1310-14-1: tsca }
    classes: [iron-ores]
  - name: limonite
    cas: { 1317-63-1: tsca }
    classes: [iron-ores]
