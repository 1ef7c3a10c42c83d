# Metal production, machining, surface treatment and mechanical repair.

entries:
  - label: métallurgie
    synonyms: [métallurgiste, ouvrier métallurgiste, métallo, travail des métaux, metalworker]
    classes:
      [
        noise-metalwork,
        grinding,
        cutting-fluids,
        arc-welding,
        chlorinated-degreasing,
        asbestos-maintenance,
        upper-limb-movements,
        loads-manufacturing,
        incandescent-materials,
      ]
    main:
      tables:
        - RG-30
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-98
        - RA-25
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-57bis
  - label: sidérurgiste
    synonyms: [sidérurgie, aciérie, aciériste, haut fourneau, steelworker, haut-fourniste]
    classes:
      [
        noise-metalwork,
        incandescent-materials,
        asbestos-heat-protection,
        asbestos-maintenance,
        furnace-gases,
        silica-foundry,
        loads-manufacturing,
        upper-limb-movements,
      ]
    links:
      RG-16: la sidérurgie
      RG-16bis: rigoles de coulée des hauts-fourneaux
      RG-42:
        [
          fusion en four industriel par arcs électriques,
          'travaux sur métaux par percussion, abrasion ou projection',
        ]
      RG-44: fumées, contenant des particules de fer
    main:
      tables:
        - RG-16bis
        - RG-30
        - RG-30bis
        - RG-42
        - RG-44
        - RG-71
  - label: fondeur
    synonyms:
      [
        fondeuse,
        fonderie,
        ouvrier de fonderie,
        foundry worker,
        couleur-fondeur,
        bronzier,
        coquilleur,
        poteyeur,
        ouvrière de fonderie,
        bronzière,
        coquilleuse,
        poteyeuse,
      ]
    classes:
      [
        silica-foundry,
        incandescent-materials,
        asbestos-heat-protection,
        furnace-gases,
        grinding,
        lead-handling,
        upper-limb-movements,
        loads-manufacturing,
        asbestos-maintenance,
      ]
    links:
      RG-16: les fonderies
      RG-16bis: coulée et de décochage en fonderie
      RG-42: [décochage sur grilles vibrantes, 'le meulage, le polissage']
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-44: fumées, contenant des particules de fer
      RG-62: provoquées par les isocyanates organiques
      RG-74: moules en fonderie
    main:
      tables:
        - RG-16bis
        - RG-25
        - RG-30
        - RG-42
        - RG-57
        - RG-71
  - label: mouleur-noyauteur
    synonyms:
      [
        noyauteur,
        noyautage,
        mouleur au sable,
        décocheur,
        décochage,
        remmouleur,
        mouleuse-noyauteuse,
        noyauteuse,
        mouleuse au sable,
        décocheuse,
        remmouleuse,
      ]
    classes: [silica-foundry, amine-hardeners, upper-limb-movements, loads-manufacturing]
    links:
      RG-16: travaux de moulage et de noyautage
      RG-16bis: coulée et de décochage en fonderie
      RG-42: moulage sur machines à secousses
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-62: provoquées par les isocyanates organiques
      RG-69: les fouloirs
      RG-74: moules en fonderie
    main:
      tables:
        - RG-25
        - RG-42
        - RG-43
        - RG-62
        - RG-74
  - label: moulage sous pression
    synonyms: [mouleur sous pression, mouleuse sous pression]
    classes: [upper-limb-movements, incandescent-materials]
    links:
      RG-36: huiles de démoulage
      RG-42: moulage par presse à injection de pièces en alliages métalliques
    main:
      tables:
        - RG-42
  - label: ébarbeur
    synonyms: [ébarbeuse, ébarbage, ébavureur, ébavurage, ébavureuse]
    classes: [grinding, upper-limb-movements]
    links:
      RG-25: décochage, ébarbage et dessablage
      RG-44: particules de fer ou d'oxydes de fer
    main:
      tables:
        - RG-25
        - RG-42
        - RG-69
  - label: cokier
    synonyms: [cokerie, four à coke]
    classes: [furnace-gases, asbestos-heat-protection, asbestos-maintenance]
    links:
      RG-4: production, extraction, rectification du benzène
      RG-4bis: production, extraction, rectification du benzène
      RG-16: les cokeries
      RG-16bis: travaux en cokerie
    main:
      tables:
        - RG-4
        - RG-16
        - RG-16bis
  - label: usine à gaz
    synonyms: [production de gaz de ville]
    classes: [furnace-gases, coal-tar]
    links:
      RG-16bis:
        [
          unités de production de gaz de ville,
          "l'emploi de goudrons de houille, huiles et brais de houille",
        ]
    main:
      tables:
        - RG-16bis
  - label: électrolyse de l'aluminium
    synonyms: [aluminerie, cuviste, brasqueur, brasquage, brasqueuse]
    links:
      RG-16: fabrication de l'aluminium
      RG-16bis: [fabrication de l'aluminium, réfection de cathodes]
      RG-30: conduite de four
      RG-32: électrométallurgie de l'aluminium
    main:
      tables:
        - RG-16bis
        - RG-32
  - label: fabrication d'électrodes
    synonyms: [fabrication d'anodes]
    links:
      RG-16: fabrication d'électrodes
      RG-16bis: fabrication d'électrodes
      RG-25: fabrication d'électrodes
  - label: fabrication d'agglomérés de houille
    synonyms: [fabrication de boulets]
    links:
      RG-16: agglomérés de houille
      RG-16bis: agglomérés de houille
  - label: électrométallurgie
    classes: [incandescent-materials, furnace-gases]
    links:
      RG-16: fabrication de carbure et de siliciure de calcium
      RG-16bis: électrométallurgie de ferroalliages
      RG-32: électrométallurgie de l'aluminium
      RG-39: bioxyde de manganèse
      RG-42: fusion en four industriel par arcs électriques
    main:
      tables:
        - RG-16bis
        - RG-42
  - label: fabrication de ferroalliages
    classes: [incandescent-materials, furnace-gases]
    links:
      RG-16: utilisation de pâtes et revêtements carbonés
      RG-16bis: électrométallurgie de ferroalliages
      RG-39: bioxyde de manganèse
      RG-42: fusion en four industriel par arcs électriques
  - label: pyrométallurgie
    synonyms: [affinage des métaux, métallurgie des non-ferreux]
    classes: [lead-handling, incandescent-materials, furnace-gases]
    links:
      RG-20: traitement pyro-métallurgique
      RG-20bis: travaux de pyro-métallurgie
      RG-21: traitement des minerais arsenicaux
      RG-61: électrométallurgie du zinc
      RG-73: purification, grillage, réduction thermique
      RG-75: sels de sélénium dans l'industrie métallurgique
    main:
      tables:
        - RG-1
        - RG-20
        - RG-20bis
        - RG-61
  - label: grillage des mattes de nickel
    synonyms: [raffinage du nickel]
    links:
      RG-37: les oxydes et les sels de nickel
      RG-37ter: opérations de grillage de mattes de nickel
  - label: fabrication de carbures frittés
    synonyms: [frittage, métallurgie des poudres, fritteur]
    classes: [cobalt-handling]
    links:
      RG-70bis: fabrication et transformation des carbures métalliques frittés
      RG-70ter: fabrication des carbures métalliques à un stade avant le frittage
    main:
      tables:
        - RG-70bis
        - RG-70ter
  - label: conducteur de four
    synonyms: [conductrice de four, fournier, four industriel, furnace operator]
    classes: [incandescent-materials, furnace-gases, asbestos-heat-protection, asbestos-maintenance]
    links:
      RG-30: [conduite de four, port habituel de vêtements contenant de l'amiante]
    main:
      tables:
        - RG-30
        - RG-71
        - RA-47
  - label: lamineur
    synonyms: [laminoir, laminage, lamineuse]
    classes: [metal-forming-oil, incandescent-materials, loads-manufacturing]
    links:
      RG-42: le laminage
      RA-46: le laminage
    main:
      tables:
        - RG-36
        - RG-42
  - label: tréfileur
    synonyms: [tréfilerie, tréfilage, câblerie, toronnage, tréfileuse]
    classes: [metal-forming-oil, upper-limb-movements, loads-manufacturing]
    links:
      RG-42: ["l'étirage, le tréfilage", "le câblage, le toronnage, le bobinage de fils d'acier"]
      RA-46: l'étirage, le tréfilage
    main:
      tables:
        - RG-36
        - RG-42
  - label: forgeron
    synonyms:
      [
        forgeronne,
        forge,
        forgeage,
        estampeur,
        ferronnier,
        ferronnerie,
        blacksmith,
        matriceur,
        étampeur,
        taillandier,
        estampeuse,
        ferronnière,
        matriceuse,
        étampeuse,
      ]
    classes:
      [
        hammering,
        grinding,
        metal-forming-oil,
        incandescent-materials,
        furnace-gases,
        upper-limb-movements,
        loads-manufacturing,
        asbestos-heat-protection,
      ]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-71
        - RA-29
        - RA-39
        - RA-46
  - label: traitement thermique
    synonyms:
      [
        trempeur,
        trempe des métaux,
        cémenteur,
        nitrureur,
        recuiseur,
        trempeuse,
        cémenteuse,
        nitrureuse,
        recuiseuse,
      ]
    classes:
      [
        metal-forming-oil,
        incandescent-materials,
        furnace-gases,
        asbestos-heat-protection,
        chlorinated-degreasing,
      ]
    main:
      tables:
        - RG-36
        - RG-36bis
        - RG-71
  - label: chaudronnier
    synonyms:
      [chaudronnière, chaudronnerie, chaudronnier-soudeur, boilermaker, chaudronnière-soudeuse]
    classes:
      [
        hammering,
        grinding,
        arc-welding,
        asbestos-maintenance,
        upper-limb-movements,
        kneeling,
        loads-manufacturing,
      ]
    main:
      tables:
        - RG-30
        - RG-42
        - RG-44
        - RG-57
        - RG-69
        - RG-98
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-57bis
  - label: tôlier
    synonyms:
      [
        tôlière,
        tôlerie,
        plieur,
        ferblantier,
        dinandier,
        sheet metal worker,
        tôlier-formeur,
        cintreur,
        cisailleur,
        repousseur,
        ferblantière,
        dinandière,
        tôlière-formeuse,
        cisailleuse,
        repousseuse,
      ]
    classes: [hammering, grinding, upper-limb-movements, loads-manufacturing, asbestos-maintenance]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RA-29
        - RA-39
        - RA-46
  - label: soudeur
    synonyms: [soudeuse, soudeur à l'arc, soudeur TIG, soudeur MIG, welder]
    classes:
      [
        arc-welding,
        grinding,
        cadmium-brazing,
        lead-paint,
        asbestos-heat-protection,
        asbestos-maintenance,
        incandescent-materials,
        upper-limb-movements,
        kneeling,
      ]
    links:
      RG-64: émanations d'oxyde de carbone provenant d'origines diverses
      RA-40: émanations d'oxyde de carbone provenant d'origines diverses
    main:
      tables:
        - RG-30
        - RG-42
        - RG-44
        - RG-57
        - RG-69
        - RG-79
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-53
  - label: tuyauteur
    synonyms: [tuyauteuse, tuyauterie industrielle, pipefitter]
    classes:
      [
        arc-welding,
        grinding,
        asbestos-insulation,
        upper-limb-movements,
        kneeling,
        loads-industrial-sites,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-42
        - RG-57
        - RG-79
        - RA-39
        - RA-46
        - RA-47
        - RA-47bis
        - RA-53
  - label: usineur
    synonyms: [usineuse, usinage, mécanique de précision, machinist]
    classes:
      [
        cutting-fluids,
        noise-metalwork,
        chlorinated-degreasing,
        upper-limb-movements,
        loads-manufacturing,
      ]
    main:
      tables:
        - RG-36
        - RG-36bis
        - RG-42
        - RG-57
        - RG-66bis
        - RG-101
        - RA-25
        - RA-39
        - RA-45
        - RA-46
  - label: opérateur sur commande numérique
    synonyms: [opérateur CN, régleur, opératrice sur commande numérique, opératrice CN, régleuse]
    classes:
      [
        cutting-fluids,
        noise-metalwork,
        chlorinated-degreasing,
        upper-limb-movements,
        loads-manufacturing,
      ]
    main:
      tables:
        - RG-36
        - RG-36bis
        - RG-42
        - RG-57
        - RG-66bis
        - RG-101
        - RA-25
        - RA-39
        - RA-45
        - RA-46
  - label: tourneur
    synonyms:
      [
        tourneuse,
        fraiseur,
        fraiseuse,
        tourneur-fraiseur,
        aléseur,
        lathe operator,
        perceur sur métaux,
        mortaiseur,
      ]
    classes:
      [
        cutting-fluids,
        noise-metalwork,
        chlorinated-degreasing,
        upper-limb-movements,
        loads-manufacturing,
      ]
    main:
      tables:
        - RG-36
        - RG-36bis
        - RG-42
        - RG-57
        - RG-66bis
        - RG-101
        - RA-25
        - RA-39
        - RA-45
        - RA-46
  - label: décolleteur
    synonyms: [décolleteuse, décolletage]
    classes: [cutting-fluids, noise-metalwork, chlorinated-degreasing, repeated-gripping]
    main:
      tables:
        - RG-36
        - RG-36bis
        - RG-42
        - RG-57
        - RG-66bis
        - RG-101
        - RA-25
        - RA-39
        - RA-45
        - RA-46
  - label: rectifieur
    synonyms: [rectifieuse]
    classes: [cutting-fluids, noise-metalwork, carbide-sharpening, repeated-gripping]
    main:
      tables:
        - RG-36
        - RG-42
        - RG-57
        - RG-70bis
        - RA-25
        - RA-39
        - RA-46
  - label: affûteur
    synonyms: [affûteuse, affûtage, rémouleur, aiguiseur]
    classes: [carbide-sharpening, grinding, repeated-gripping]
    links:
      RG-25: meulage, polissage, aiguisage effectués à sec
      RG-36: rectification
    main:
      tables:
        - RG-69
        - RG-70
        - RG-70bis
        - RA-29
  - label: outilleur
    synonyms: [outilleuse, mouliste, ajusteur-outilleur, toolmaker, ajusteuse-outilleuse]
    classes: [cutting-fluids, carbide-sharpening, grinding, repeated-gripping]
    main:
      tables:
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-70bis
        - RA-25
        - RA-29
        - RA-39
        - RA-46
  - label: ajusteur
    synonyms:
      [
        ajusteuse,
        ajusteur-monteur,
        monteur mécanicien,
        fitter,
        ajusteuse-monteuse,
        monteuse mécanicienne,
      ]
    classes:
      [
        lubricants,
        grinding,
        nailers,
        chlorinated-degreasing,
        cleaning-solvents,
        upper-limb-movements,
      ]
    main:
      tables:
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RA-25
        - RA-29
        - RA-39
        - RA-46
  - label: emboutisseur
    synonyms:
      [
        emboutissage,
        opérateur sur presse,
        découpeur sur presse,
        poinçonneur,
        emboutisseuse,
        opératrice sur presse,
        découpeuse sur presse,
      ]
    classes: [upper-limb-movements, loads-manufacturing]
    links:
      RG-36: travaux d'usinage mécanique des métaux
      RG-36bis: déformation de matière
      RG-42: l'emboutissage, l'estampage
      RA-46: travaux sur métaux par percussion
    main:
      tables:
        - RG-42
        - RG-57
        - RA-39
        - RA-46
  - label: polisseur
    synonyms: [polisseuse, polissage, meuleur, polisher, brunisseur, aviveur, aviveuse]
    classes: [grinding, upper-limb-movements]
    links:
      RG-25: meulage, polissage, aiguisage effectués à sec
      RG-44: polissage avec des abrasifs à base d'oxydes de fer
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RA-29
        - RA-39
        - RA-46
  - label: coutelier
    synonyms: [coutelière, coutellerie]
    classes: [grinding, hammering, repeated-gripping]
    links:
      RG-25: meulage, polissage, aiguisage effectués à sec
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RA-29
        - RA-39
        - RA-46
  - label: traitement de surface
    synonyms:
      [
        galvanoplastie,
        galvanoplaste,
        opérateur de traitement de surface,
        électrodéposition,
        electroplater,
        électroplaste,
        metteur au bain,
        anodiseur,
        opératrice de traitement de surface,
        metteuse au bain,
        anodiseuse,
      ]
    classes:
      [chrome-plating, nickel-plating, chlorinated-degreasing, hydrofluoric-acid, cleaning-solvents]
    links:
      RG-21: décapage des métaux
      RG-61: emploi du cadmium
    main:
      tables:
        - RG-10
        - RG-10bis
        - RG-10ter
        - RG-37
        - RG-37bis
        - RG-101
        - RA-34
  - label: chromeur
    synonyms: [chromeuse, chromage, chromage dur]
    classes: [chrome-plating]
  - label: nickeleur
    synonyms: [nickelage, nickeleuse]
    classes: [nickel-plating]
  - label: cadmiage
    synonyms: [cadmieur, cadmieuse]
    links:
      RG-61: emploi du cadmium
  - label: métalliseur
    synonyms: [métallisation, projection thermique, rechargement dur, métalliseuse]
    classes: [cobalt-handling]
    links:
      RG-42: la métallisation
      RG-70bis: soudage et de métallisation utilisant des super-alliages
      RA-46: la métallisation
    main:
      tables:
        - RG-42
        - RG-70bis
        - RA-46
  - label: bijoutier
    synonyms:
      [
        bijoutière,
        joaillier,
        joaillière,
        bijouterie,
        orfèvre,
        sertisseur,
        jeweller,
        ciseleur,
        chaîniste,
        guillocheur,
        médailleur,
        ciseleuse,
        guillocheuse,
        médailleuse,
      ]
    classes: [hand-movements, elbow-pressure, cadmium-brazing]
    links:
      RG-37: les oxydes et les sels de nickel
      RG-69: travaux de meulage et de polissage
      RA-29: travaux de meulage et de polissage
    main:
      tables:
        - RG-57
        - RA-39
  - label: doreur
    synonyms: [doreuse, dorure, argenteur, argenture, argenteuse]
    classes: [hand-movements, cleaning-solvents]
    links:
      RG-2: dorure, argenture, étamage, bronzage, damasquinage
    main:
      tables:
        - RG-2
  - label: horloger
    synonyms:
      [
        horlogère,
        horlogerie,
        micromécanicien,
        watchmaker,
        pendulier,
        rhabilleur,
        micromécanicienne,
        pendulière,
        rhabilleuse,
      ]
    classes:
      [hand-movements, raised-arms, elbow-pressure, cleaning-solvents, chlorinated-degreasing]
    main:
      tables:
        - RG-57
        - RA-39
  - label: mécanicien
    synonyms: [mécanicienne, mécano, mechanic]
    classes:
      [
        lubricants,
        used-engine-oil,
        petrol-handling,
        chlorinated-degreasing,
        asbestos-maintenance,
        impact-wrenches,
        noise-engines,
        engine-exhaust,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RA-25
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-53
  - label: mécanicien auto
    synonyms: [mécanicien automobile, mécanicienne automobile, car mechanic, mécanicienne auto]
    classes:
      [
        lubricants,
        used-engine-oil,
        petrol-handling,
        chlorinated-degreasing,
        asbestos-maintenance,
        impact-wrenches,
        noise-engines,
        engine-exhaust,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RA-25
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-53
  - label: garagiste
    synonyms: [garage, réparation automobile]
    classes:
      [
        lubricants,
        used-engine-oil,
        petrol-handling,
        chlorinated-degreasing,
        asbestos-maintenance,
        impact-wrenches,
        noise-engines,
        engine-exhaust,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RA-25
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-53
  - label: mécanicien poids lourds
    synonyms:
      [mécanicien d'engins, diéséliste, hydraulicien, mécanicienne poids lourds, hydraulicienne]
    classes:
      [
        lubricants,
        used-engine-oil,
        cleaning-solvents,
        asbestos-maintenance,
        impact-wrenches,
        hammering,
        noise-engines,
        upper-limb-movements,
        kneeling,
        chlorinated-degreasing,
      ]
    main:
      tables:
        - RG-30
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RA-25
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-53
  - label: mécanicien agricole
    synonyms:
      [
        mécanicien de motoculture,
        réparateur de matériel agricole,
        machinisme agricole,
        mécanicienne agricole,
        mécanicienne de motoculture,
        réparatrice de matériel agricole,
      ]
    classes:
      [
        lubricants,
        used-engine-oil,
        petrol-handling,
        asbestos-maintenance,
        impact-wrenches,
        grinding,
        engine-exhaust,
        upper-limb-movements,
        kneeling,
      ]
    links:
      RG-102: entretien des machines destinées à l'application des pesticides
      RA-58: entretien des machines destinées à l'application des pesticides
      RA-59: entretien des machines destinées à l'application des pesticides
      RA-61: entretien des machines destinées à l'application des pesticides
    main:
      tables:
        - RG-36
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RG-102
        - RA-19
        - RA-25
        - RA-29
        - RA-39
        - RA-46
        - RA-58
  - label: mécanicien moto
    synonyms: [mécanicien deux-roues, motociste, mécanicien motocycles, mécanicienne moto]
    classes:
      [
        lubricants,
        used-engine-oil,
        petrol-handling,
        noise-engines,
        engine-exhaust,
        repeated-gripping,
        kneeling,
      ]
    main:
      tables:
        - RG-36
        - RG-57
        - RG-84
        - RA-25
        - RA-39
        - RA-48
  - label: réparateur de vélos
    synonyms: [mécanicien cycles, vélociste]
    classes: [lubricants, cleaning-solvents, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RA-39
  - label: carrossier
    synonyms:
      [
        carrossière,
        carrosserie,
        carrossier-peintre,
        débosseleur,
        panel beater,
        carrossière-peintre,
        débosseleuse,
      ]
    classes:
      [
        hammering,
        grinding,
        sanders,
        polyurethane-coatings,
        epoxy-resins,
        solvent-coatings,
        upper-limb-movements,
        kneeling,
        asbestos-maintenance,
      ]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-62
        - RG-69
        - RG-84
        - RA-29
        - RA-39
        - RA-43
        - RA-46
        - RA-48
  - label: peintre automobile
    synonyms: [peintre en carrosserie, car painter]
    classes:
      [
        polyurethane-coatings,
        epoxy-resins,
        amine-hardeners,
        solvent-coatings,
        benzene-coatings,
        chromate-primers,
        lead-handling,
        sanders,
        upper-limb-movements,
      ]
    links:
      RG-15ter: travaux exposant aux amines aromatiques visées
    main:
      tables:
        - RG-51
        - RG-57
        - RG-62
        - RG-84
        - RA-39
        - RA-43
        - RA-44
        - RA-48
  - label: peintre industriel
    synonyms:
      [
        peintre anticorrosion,
        peintre aéronautique,
        peintre caréneur,
        peintre industrielle,
        peintre caréneuse,
      ]
    classes:
      [
        polyurethane-coatings,
        epoxy-resins,
        amine-hardeners,
        solvent-coatings,
        benzene-coatings,
        chromate-primers,
        lead-paint,
        upper-limb-movements,
      ]
    links:
      RG-15ter: travaux exposant aux amines aromatiques visées
      RG-66: triglycidyl isocyanurate
    main:
      tables:
        - RG-51
        - RG-57
        - RG-62
        - RG-66
        - RG-84
        - RA-39
        - RA-43
        - RA-44
        - RA-48
  - label: peinture au pistolet
    synonyms:
      [
        pistoleur,
        cabine de peinture,
        spray painter,
        pistolettage,
        pistoleteur,
        pistoleuse,
        pistoleteuse,
      ]
    classes:
      [
        polyurethane-coatings,
        epoxy-resins,
        amine-hardeners,
        solvent-coatings,
        benzene-coatings,
        chromate-primers,
        lead-paint,
        upper-limb-movements,
      ]
    links:
      RG-66: triglycidyl isocyanurate
    main:
      tables:
        - RG-51
        - RG-57
        - RG-62
        - RG-66
        - RG-84
        - RA-39
        - RA-43
        - RA-44
        - RA-48
  - label: monteur de pneus
    synonyms:
      [
        monteur en pneumatiques,
        centre auto,
        tyre fitter,
        monteuse de pneus,
        monteuse en pneumatiques,
      ]
    classes: [impact-wrenches, upper-limb-movements, kneeling, loads-storage]
    main:
      tables:
        - RG-57
        - RG-69
        - RG-98
        - RA-29
        - RA-39
        - RA-57bis
  - label: contrôleur technique automobile
    synonyms:
      [
        contrôle technique,
        contrôleur technique de véhicules,
        contrôleuse technique automobile,
        contrôleuse technique de véhicules,
      ]
    classes: [engine-exhaust, raised-arms, noise-engines]
  - label: poseur de pare-brise
    synonyms:
      [technicien vitrage automobile, poseuse de pare-brise, technicienne vitrage automobile]
    classes: [polyurethane-adhesives, upper-limb-movements]
  - label: réparateur de radiateurs
    synonyms: [radiatoriste, étameur, étamage, réparatrice de radiateurs, étameuse]
    classes: [lead-solder]
  - label: technicien de maintenance
    synonyms:
      [
        technicienne de maintenance,
        agent de maintenance,
        maintenance technician,
        maintenicien,
        maintenicienne,
      ]
    classes:
      [
        lubricants,
        cleaning-solvents,
        chlorinated-degreasing,
        asbestos-maintenance,
        grinding,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-36
        - RG-42
        - RG-57
        - RG-101
        - RA-25
        - RA-39
        - RA-46
        - RA-47
        - RA-47bis
  - label: maintenance industrielle
    synonyms:
      [mécanicien industriel, électromécanicien, mécanicienne industrielle, électromécanicienne]
    classes:
      [
        lubricants,
        cleaning-solvents,
        chlorinated-degreasing,
        asbestos-maintenance,
        grinding,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-36
        - RG-42
        - RG-57
        - RG-101
        - RA-25
        - RA-39
        - RA-46
        - RA-47
        - RA-47bis
  - label: construction automobile
    synonyms:
      [
        industrie automobile,
        ouvrier automobile,
        monteur automobile,
        usine automobile,
        ouvrière automobile,
        monteuse automobile,
      ]
    classes:
      [
        upper-limb-movements,
        impact-wrenches,
        noise-metalwork,
        loads-manufacturing,
        polyurethane-adhesives,
        asbestos-maintenance,
      ]
    links:
      RG-36: travaux d'usinage mécanique des métaux
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-98
  - label: construction aéronautique
    synonyms:
      [
        aéronautique,
        ajusteur aéronautique,
        monteur aéronautique,
        ajusteuse aéronautique,
        monteuse aéronautique,
      ]
    classes:
      [
        nailers,
        noise-metalwork,
        epoxy-resins,
        chromate-primers,
        polyurethane-coatings,
        cleaning-solvents,
        chlorinated-degreasing,
        beryllium-alloys,
        upper-limb-movements,
      ]
    main:
      tables:
        - RG-10
        - RG-42
        - RG-51
        - RG-57
        - RG-69
        - RG-84
  - label: mécanicien aéronautique
    synonyms: [mécanicien avion, aircraft mechanic]
    classes:
      [
        noise-aircraft,
        lubricants,
        cleaning-solvents,
        chlorinated-degreasing,
        asbestos-maintenance,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-36
        - RG-42
        - RG-57
  - label: chantier naval
    synonyms: [construction navale, réparation navale, arsenal, ouvrier de chantier naval, shipyard]
    classes:
      [
        asbestos-shipyards,
        grinding,
        hammering,
        arc-welding,
        lead-paint,
        solvent-coatings,
        epoxy-resins,
        upper-limb-movements,
        kneeling,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-30ter
        - RG-42
        - RG-57
        - RG-69
  - label: mécanicien de marine
    synonyms: [mécanicien naval, salle des machines]
    classes: [asbestos-shipyards, asbestos-maintenance, noise-engines, lubricants, used-engine-oil]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-42
  - label: maintenance ferroviaire
    synonyms: [cheminot, cheminote, atelier ferroviaire, railway worker]
    classes:
      [
        asbestos-maintenance,
        grinding,
        lubricants,
        chlorinated-degreasing,
        upper-limb-movements,
        kneeling,
        loads-freight,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-42
        - RG-57
        - RG-98
  - label: essayeur de moteurs
    synonyms: [banc d'essai moteur, motoriste, essayeuse de moteurs]
    classes: [noise-engines, lubricants, petrol-handling, engine-exhaust]
    main:
      tables:
        - RG-42
        - RA-46
  - label: ferrailleur
    synonyms:
      [
        récupérateur de métaux,
        casse automobile,
        démonteur automobile,
        recyclage des métaux,
        scrap dealer,
        démonteur de véhicules,
        épaviste,
        récupératrice de métaux,
        démonteuse automobile,
        démonteuse de véhicules,
      ]
    classes:
      [
        lead-recycling,
        cadmium-recycling,
        noise-metalwork,
        loads-waste,
        asbestos-removal,
        upper-limb-movements,
      ]
    main:
      tables:
        - RG-1
        - RG-42
        - RG-57
        - RG-61
        - RG-61bis
        - RG-98
        - RA-18
        - RA-39
        - RA-46
  - label: thermolaqueur
    synonyms: [thermolaquage, peinture en poudre]
    classes: [epoxy-resins, upper-limb-movements]
    links:
      RG-66: triglycidyl isocyanurate
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
  - label: galvaniseur
    synonyms: [galvanisation, galvaniseuse]
    classes: [lead-handling, upper-limb-movements, loads-manufacturing]
    links:
      RG-21: décapage des métaux
  - label: modeleur
    synonyms: [modeleuse, maquettiste industriel]
    classes:
      [wood-dust, epoxy-resins, amine-hardeners, polyurethane-adhesives, sanders, repeated-gripping]
    main:
      tables:
        - RG-47
        - RG-51
        - RG-57
        - RA-36
        - RA-39
        - RA-44
  - label: technicien éolien
    synonyms: [maintenance d'éoliennes]
    classes: [upper-limb-movements, climbing, kneeling, lubricants, epoxy-resins]
    main:
      tables:
        - RG-57
        - RG-79
        - RA-39
        - RA-53
