# Mines, quarries, glass, ceramics and building materials.

entries:
  - label: mine
    synonyms: [industrie minière]
    classes:
      [
        underground-mining,
        coal-mining,
        iron-mining,
        silica-extraction,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-mining,
        asbestos-maintenance,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-44
        - RG-44bis
        - RG-69
        - RG-79
        - RG-91
        - RG-93
        - RG-94
  - label: mineur
    synonyms:
      [
        mineur de fond,
        galibot,
        porion,
        mineworker,
        abatteur de mines,
        boiseur de mine,
        herscheur,
        mineuse de fond,
      ]
    classes:
      [
        underground-mining,
        coal-mining,
        iron-mining,
        silica-extraction,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-mining,
        asbestos-maintenance,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-44
        - RG-44bis
        - RG-69
        - RG-79
        - RG-91
        - RG-93
        - RG-94
  - label: mineur de charbon
    synonyms: [houillères, haveur, coal miner]
    classes:
      [
        underground-mining,
        coal-mining,
        silica-extraction,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-mining,
        asbestos-maintenance,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-69
        - RG-79
        - RG-91
        - RG-93
  - label: mine de charbon
    synonyms: [Charbonnages de France]
    classes:
      [
        underground-mining,
        coal-mining,
        silica-extraction,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-mining,
        asbestos-maintenance,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-69
        - RG-79
        - RG-91
        - RG-93
  - label: mineur de fer
    synonyms: [mine de fer]
    classes:
      [
        underground-mining,
        iron-mining,
        silica-extraction,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-mining,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-44
        - RG-44bis
        - RG-94
  - label: mineur de potasse
    synonyms: [mine de potasse]
    classes: [underground-mining, jackhammers, loads-mining]
    links:
      RG-58: travaux effectués dans les mines de potasse
      RG-67: traitement de minerai de chlorure de potassium
    main:
      tables:
        - RG-58
        - RG-67
  - label: mineur de sel
    synonyms: [mine de sel]
    classes: [underground-mining, jackhammers, loads-mining]
    links:
      RG-78: au contact du sel pulvérulent
    main:
      tables:
        - RG-78
  - label: saline
    synonyms: [raffinage du sel gemme]
    links:
      RG-78: au contact du sel pulvérulent
  - label: mineur d'or
    synonyms: [mine d'or]
    classes: [underground-mining, silica-extraction, jackhammers, loads-mining]
    links:
      RG-20: inhalation d'arsenic ou de ses composés minéraux
      RG-20ter: travaux d'extraction au fond dans les mines
    main:
      tables:
        - RG-20
        - RG-20ter
        - RG-25
  - label: mineur d'uranium
    synonyms: [mine d'uranium]
    classes: [underground-mining, silica-extraction, jackhammers, loads-mining]
    links:
      RG-6: extraction et traitement des minerais radioactifs
    main:
      tables:
        - RG-6
        - RG-25
  - label: orpailleur
    synonyms: [orpaillage, orpailleuse]
    links:
      RG-2: manipulation du mercure, de ses amalgames
  - label: carrier
    synonyms:
      [
        carrière,
        ouvrier de carrière,
        gravière,
        sablière,
        extraction de granulats,
        quarry worker,
        abatteur de carrière,
        abatteuse de carrière,
      ]
    classes:
      [
        silica-extraction,
        silica-crushing,
        crushers,
        jackhammers,
        earthmoving-machines,
        loads-mining,
        upper-limb-movements,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-69
        - RG-97
        - RG-98
        - RA-22
        - RA-29
        - RA-46
        - RA-57
  - label: ardoisier
    synonyms: [ardoisière, fendeur d'ardoise, fendeuse d'ardoise]
    classes: [noise-minerals, hammering, repeated-gripping, loads-mining]
    links:
      RG-25: extraction, refente, taillage, lissage et polissage de l'ardoise
    main:
      tables:
        - RG-25
  - label: boutefeu
    synonyms: [tir de mines, dynamiteur, préposé au tir, préposée au tir]
    classes: [noise-explosives, silica-extraction, jackhammers]
    links:
      RG-13: préparation et manipulation d'explosifs
      RA-46: [emploi d'explosifs, marteaux et perforateurs pneumatiques]
    main:
      tables:
        - RG-25
        - RG-42
        - RA-46
  - label: cimenterie
    synonyms: [ouvrier de cimenterie, cement plant]
    classes: [silica-crushing, crushers, loads-manufacturing, asbestos-maintenance, furnace-gases]
    links:
      RG-8: fabrication, concassage, broyage, ensachage
    main:
      tables:
        - RG-8
        - RG-25
        - RG-42
        - RA-22
  - label: préfabrication en béton
    synonyms: [centrale à béton, centralier, fabrication de parpaings]
    classes:
      [
        noise-concrete-vibrators,
        formwork-oil,
        silica-crushing,
        loads-manufacturing,
        upper-limb-movements,
      ]
    links:
      RG-8: matériaux agglomérés et d'objets moulés
    main:
      tables:
        - RG-8
        - RG-25
        - RG-42
        - RA-22
        - RA-46
  - label: usine d'amiante-ciment
    synonyms: [fabrication de fibrociment, transformation de l'amiante]
    links:
      RG-30: manipulation et utilisation de l'amiante brut
      RG-30bis: production des matériaux contenant de l'amiante
      RG-30ter: production des matériaux contenant de l'amiante
  - label: fabrication de garnitures de friction
    synonyms: [fabrication de plaquettes de frein]
    links:
      RG-30: garnitures de friction contenant de l'amiante
      RG-30bis: fabrication de matériels de friction
      RG-30ter: fabrication de matériels de friction
  - label: verrier
    synonyms:
      [verrière, verrerie, industrie du verre, ouvrier verrier, glassworker, ouvrière verrière]
    classes:
      [
        incandescent-materials,
        silica-ceramics,
        lead-handling,
        asbestos-heat-protection,
        upper-limb-movements,
        asbestos-maintenance,
      ]
    links:
      RG-20: en verrerie
      RG-36: huiles de démoulage
      RG-39: bioxyde de manganèse pour la fabrication du verre
      RG-42: travaux de verrerie à proximité des fours
      RG-71bis: surveillance de la marche des fours à verre
      RG-75: pigments contenant du sélénium
    main:
      tables:
        - RG-25
        - RG-42
        - RG-57
        - RG-71
        - RG-71bis
  - label: souffleur de verre
    synonyms:
      [
        souffleuse de verre,
        cristallerie,
        cristallier,
        soufflage du verre,
        cueilleur de verre,
        glassblower,
      ]
    classes:
      [
        incandescent-materials,
        silica-ceramics,
        lead-handling,
        asbestos-heat-protection,
        upper-limb-movements,
      ]
    links:
      RG-20: en verrerie
      RG-42: travaux de verrerie à proximité des fours
      RG-71bis: cueillette, soufflage, façonnage à chaud du verre
    main:
      tables:
        - RG-1
        - RG-57
        - RG-71
        - RG-71bis
        - RA-18
        - RA-39
  - label: graveur sur verre
    synonyms:
      [
        tailleur de cristal,
        dépolissage du verre,
        gravure sur verre,
        graveuse sur verre,
        tailleuse de cristal,
      ]
    classes: [hydrofluoric-acid, lead-handling, repeated-gripping, elbow-pressure, grinding]
    main:
      tables:
        - RG-1
        - RG-32
        - RG-57
        - RA-18
        - RA-39
  - label: vitrailliste
    synonyms: [restaurateur de vitraux, vitrail]
    classes: [lead-solder, hydrofluoric-acid, hand-movements]
    main:
      tables:
        - RG-1
        - RA-18
  - label: céramiste
    synonyms:
      [
        potier,
        potière,
        poterie,
        faïencerie,
        faïencier,
        porcelainier,
        industrie céramique,
        potter,
        santonnier,
        décorateur sur porcelaine,
        faïencière,
        porcelainière,
        santonnière,
        décoratrice sur porcelaine,
      ]
    classes: [silica-ceramics, lead-handling, cobalt-handling, repeated-gripping]
    links:
      RG-25:
        ['faïence, poterie', 'de verre, de porcelaine, de faïence et autres produits céramiques']
    main:
      tables:
        - RG-1
        - RG-25
        - RG-57
        - RA-18
        - RA-39
  - label: émailleur
    synonyms: [émailleuse, émaillage]
    classes: [silica-ceramics, lead-handling, cobalt-handling, upper-limb-movements]
    links:
      RG-61: pigments cadmifères, pour peintures, émaux
      RG-75: pigments contenant du sélénium
    main:
      tables:
        - RG-1
        - RG-25
        - RA-18
  - label: tuilier
    synonyms: [briquetier, tuilerie, briqueterie, tuilière]
    classes: [silica-ceramics, noise-minerals, loads-manufacturing, upper-limb-movements]
    links:
      RG-30: conduite de four
      RG-39: vieillissement des tuiles
    main:
      tables:
        - RG-25
        - RG-57
        - RA-39
  - label: fabrication de réfractaires
    synonyms: [industrie des réfractaires]
    classes: [loads-manufacturing]
    links:
      RG-16: imprégnation de briques réfractaires
      RG-25: produits réfractaires
      RG-30: conduite de four
      RG-42: produits réfractaires
    main:
      tables:
        - RG-25
  - label: fabrication d'abrasifs
    synonyms: [fabrication de meules]
    links:
      RG-25: fabrication et manutention de produits abrasifs
  - label: extraction du talc
    synonyms: [broyage du talc]
    links:
      RG-25: extraction, de broyage, de conditionnement du talc
  - label: lapidaire
    synonyms: [diamantaire, tailleur de pierres fines, glypticien, glypticienne]
    classes: [silica-stonework, hand-movements, elbow-pressure]
  - label: géologue
    synonyms: [hydrogéologue, hydrologue, hydrologiste, géotechnicien, géotechnicienne]
    classes: [trenches, fieldwork]
  - label: archéologue
    synonyms: [paléontologue, fouilles archéologiques]
    classes: [trenches, kneeling, repeated-gripping]
