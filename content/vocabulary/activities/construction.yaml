# Building and public works: trades and sectors.

entries:
  - label: BTP
    synonyms: [ouvrier du BTP, bâtiment et travaux publics]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        earthmoving-machines,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
        wood-dust,
        solvent-coatings,
        lead-paint,
      ]
    main:
      tables:
        - RG-8
        - RG-30
        - RG-42
        - RG-57
        - RG-79
        - RG-98
        - RA-14
        - RA-39
        - RA-46
        - RA-47
        - RA-53
        - RA-57bis
  - label: bâtiment
    synonyms:
      [
        ouvrier du bâtiment,
        ouvrière du bâtiment,
        construction worker,
        artisan du bâtiment,
        compagnon du bâtiment,
        artisane du bâtiment,
      ]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        earthmoving-machines,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
        wood-dust,
        solvent-coatings,
        lead-paint,
      ]
    main:
      tables:
        - RG-8
        - RG-30
        - RG-42
        - RG-57
        - RG-79
        - RG-98
        - RA-14
        - RA-39
        - RA-46
        - RA-47
        - RA-53
        - RA-57bis
  - label: chantier
    synonyms: [ouvrier de chantier]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        earthmoving-machines,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
        wood-dust,
        solvent-coatings,
        lead-paint,
      ]
    main:
      tables:
        - RG-8
        - RG-30
        - RG-42
        - RG-57
        - RG-79
        - RG-98
        - RA-14
        - RA-39
        - RA-46
        - RA-47
        - RA-53
        - RA-57bis
  - label: travaux publics
    synonyms: [TP, génie civil, VRD, civil engineering]
    classes:
      [
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        earthmoving-machines,
        upper-limb-movements,
        kneeling,
        loads-public-works,
        construction-sites,
        trenches,
        road-binders,
        cement-public-works,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-57
        - RG-69
        - RG-97
        - RG-98
        - RA-22
        - RA-29
        - RA-39
        - RA-46
        - RA-57
  - label: ouvrier des travaux publics
    synonyms: [ouvrier TP, ouvrier VRD, ouvrière TP, ouvrière VRD]
    classes:
      [
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        earthmoving-machines,
        upper-limb-movements,
        kneeling,
        loads-public-works,
        construction-sites,
        trenches,
        road-binders,
        cement-public-works,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-57
        - RG-69
        - RG-97
        - RG-98
        - RA-22
        - RA-29
        - RA-39
        - RA-46
        - RA-57
  - label: gros œuvre
    synonyms: [ouvrier du gros œuvre]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-25
        - RG-42
        - RG-57
        - RG-79
        - RG-98
        - RA-14
        - RA-22
        - RA-39
        - RA-46
        - RA-53
        - RA-57bis
  - label: second œuvre
    synonyms: [rénovation, ouvrier du second œuvre]
    classes:
      [
        upper-limb-movements,
        kneeling,
        loads-construction,
        asbestos-cutting,
        silica-cutting,
        hammer-drills,
        solvent-coatings,
        lead-paint,
        wood-dust,
        construction-sites,
      ]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-39
        - RA-47
        - RA-53
        - RA-57bis
  - label: maçon
    synonyms:
      [
        maçonne,
        maçonnerie,
        aide-maçon,
        briqueteur,
        mason,
        bricklayer,
        moellonneur,
        murailler,
        limousinant,
        parpineur,
        jointoyeur,
        maçon-finisseur,
        briqueteuse,
        moellonneuse,
        muraillère,
        limousinante,
        parpineuse,
        jointoyeuse,
        maçonne-finisseuse,
      ]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-25
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-14
        - RA-22
        - RA-29
        - RA-39
        - RA-53
        - RA-57bis
  - label: manœuvre
    synonyms: [manœuvre de chantier, manœuvre du bâtiment, aide de chantier, labourer]
    classes:
      [
        cement-on-site,
        silica-construction,
        asbestos-cutting,
        jackhammers,
        digging-tools,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-14
        - RA-29
        - RA-39
        - RA-53
        - RA-57bis
  - label: chef de chantier
    synonyms: [cheffe de chantier, chef d'équipe du bâtiment, site foreman]
    classes: [cement-on-site, silica-construction, asbestos-maintenance, construction-sites]
    links:
      RG-42: utilisation d'engins de chantier
    main:
      tables:
        - RG-25
        - RG-30
        - RG-42
        - RA-22
        - RA-47
  - label: coffreur
    synonyms:
      [
        coffreuse,
        bancheur,
        coffreur-bancheur,
        coffreur-boiseur,
        coffrage,
        décoffrage,
        formworker,
        bancheuse,
        coffreuse-bancheuse,
        coffreuse-boiseuse,
      ]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        noise-concrete-vibrators,
        hammer-drills,
        hammering,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-36
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-14
        - RA-25
        - RA-29
        - RA-39
        - RA-53
        - RA-57bis
  - label: ferrailleur du bâtiment
    synonyms:
      [
        ferrailleuse,
        ferraillage,
        armaturier,
        poseur d'armatures,
        steel fixer,
        armaturière,
        poseuse d'armatures,
      ]
    classes:
      [
        cement-on-site,
        noise-metalwork,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-57
        - RG-79
        - RG-98
        - RA-39
        - RA-53
        - RA-57bis
  - label: chapiste
    synonyms:
      [
        dallagiste,
        applicateur de chape,
        coulage de chape,
        dallage,
        ragréage,
        screed layer,
        applicatrice de chape,
      ]
    classes:
      [
        cement-on-site,
        silica-construction,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-57
        - RG-79
        - RG-98
        - RA-14
        - RA-39
        - RA-53
        - RA-57bis
  - label: cimentier
    synonyms: [cimentière, bétonneur, bétonnage, coulage du béton, bétonnière, concrete worker]
    classes:
      [
        cement-on-site,
        formwork-oil,
        silica-construction,
        noise-concrete-vibrators,
        upper-limb-movements,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-57
        - RG-98
        - RA-14
        - RA-39
        - RA-57bis
  - label: carreleur
    synonyms: [carreleuse, carrelage, pose de carrelage, mosaïste, tiler]
    classes:
      [
        cement-on-site,
        silica-cutting,
        asbestos-cutting,
        noise-minerals,
        epoxy-resins,
        upper-limb-movements,
        kneeling,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-25
        - RG-57
        - RG-79
        - RG-98
        - RA-14
        - RA-22
        - RA-39
        - RA-53
        - RA-57bis
  - label: solier
    synonyms: [solière, moquettiste, floor layer]
    classes:
      [
        kneeling,
        repeated-gripping,
        loads-construction,
        solvent-coatings,
        epoxy-resins,
        polyurethane-adhesives,
        asbestos-cutting,
        cement-on-site,
      ]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-79
        - RG-84
        - RG-98
        - RA-39
        - RA-47
        - RA-48
        - RA-53
        - RA-57bis
  - label: poseur de sols
    synonyms: [poseur de revêtements de sol, poseuse de sols, poseuse de revêtements de sol]
    classes:
      [
        kneeling,
        repeated-gripping,
        loads-construction,
        solvent-coatings,
        epoxy-resins,
        polyurethane-adhesives,
        asbestos-cutting,
        cement-on-site,
      ]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-79
        - RG-84
        - RG-98
        - RA-39
        - RA-47
        - RA-48
        - RA-53
        - RA-57bis
  - label: parqueteur
    synonyms:
      [
        parqueteuse,
        poseur de parquet,
        ponçage de parquet,
        vitrificateur,
        vitrification de parquet,
        parquetiste,
        poseuse de parquet,
        vitrificatrice,
      ]
    classes:
      [
        kneeling,
        repeated-gripping,
        loads-construction,
        wood-dust,
        sanders,
        solvent-coatings,
        polyurethane-coatings,
      ]
    links:
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-43bis: vernissage de parquets
    main:
      tables:
        - RG-47
        - RG-57
        - RG-79
        - RG-98
        - RA-36
        - RA-39
        - RA-53
        - RA-57bis
  - label: plâtrier
    synonyms:
      [
        plâtrière,
        plâtrerie,
        staffeur,
        stucateur,
        plasterer,
        stuqueur,
        gypsier,
        ornemaniste,
        staffeuse,
        stuqueuse,
        gypsière,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        climbing,
        loads-construction,
        asbestos-cutting,
        cement-on-site,
        silica-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-79
        - RG-98
        - RA-39
        - RA-47
        - RA-53
        - RA-57bis
  - label: plaquiste
    synonyms:
      [
        plâtrier-plaquiste,
        jointeur,
        poseur de cloisons,
        poseur de faux plafonds,
        pose de placo,
        drywall installer,
        plafiste,
        bandeur,
        plâtrière-plaquiste,
        jointeuse,
        poseuse de cloisons,
        poseuse de faux plafonds,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        climbing,
        loads-construction,
        asbestos-cutting,
        fastening-guns,
        sanders,
        construction-sites,
        silica-cutting,
      ]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-39
        - RA-47
        - RA-53
        - RA-57bis
  - label: peintre
    synonyms:
      [
        peintre en bâtiment,
        travaux de peinture,
        painter,
        poseur de papier peint,
        poseuse de papier peint,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        climbing,
        solvent-coatings,
        benzene-coatings,
        lead-paint,
        polyurethane-coatings,
        epoxy-resins,
        acrylate-products,
        asbestos-cutting,
        sanders,
        loads-construction,
      ]
    links:
      RG-15ter: travaux exposant aux amines aromatiques visées
    main:
      tables:
        - RG-1
        - RG-57
        - RG-62
        - RG-65
        - RG-84
        - RG-98
        - RA-18
        - RA-39
        - RA-43
        - RA-44
        - RA-48
        - RA-57bis
  - label: peintre décorateur
    synonyms: [peintre décoratrice]
    classes:
      [
        upper-limb-movements,
        kneeling,
        climbing,
        solvent-coatings,
        benzene-coatings,
        lead-paint,
        polyurethane-coatings,
        epoxy-resins,
        acrylate-products,
        asbestos-cutting,
        sanders,
        loads-construction,
      ]
    main:
      tables:
        - RG-1
        - RG-57
        - RG-62
        - RG-65
        - RG-84
        - RG-98
        - RA-18
        - RA-39
        - RA-43
        - RA-44
        - RA-48
        - RA-57bis
  - label: façadier
    synonyms:
      [
        façadière,
        ravaleur,
        ravalement de façade,
        enduiseur,
        crépisseur,
        itéiste,
        ragréeur,
        ravaleuse,
        enduiseuse,
        crépisseuse,
        ragréeuse,
      ]
    classes:
      [
        cement-on-site,
        silica-construction,
        upper-limb-movements,
        climbing,
        loads-construction,
        solvent-coatings,
        lead-paint,
        construction-sites,
      ]
    main:
      tables:
        - RG-8
        - RG-25
        - RG-57
        - RG-98
        - RA-14
        - RA-22
        - RA-39
        - RA-57bis
  - label: couvreur
    synonyms:
      [
        couvreuse,
        zingueur,
        toiture,
        roofer,
        lauzier,
        poseur de gouttières,
        zingueuse,
        lauzière,
        poseuse de gouttières,
      ]
    classes:
      [
        kneeling,
        upper-limb-movements,
        climbing,
        loads-construction,
        asbestos-cutting,
        lead-solder,
        silica-cutting,
        nailers,
        construction-sites,
      ]
    links:
      RG-16: revêtement de toitures ou terrasses
    main:
      tables:
        - RG-1
        - RG-30
        - RG-30bis
        - RG-57
        - RG-79
        - RG-98
        - RA-18
        - RA-39
        - RA-47
        - RA-47bis
        - RA-53
        - RA-57bis
  - label: étancheur
    synonyms: [étancheuse, étanchéiste, étanchéité, asphalteur, waterproofer, asphalteuse]
    classes:
      [
        kneeling,
        repeated-gripping,
        loads-construction,
        coal-tar,
        solvent-coatings,
        polyurethane-coatings,
        asbestos-cutting,
        construction-sites,
      ]
    links:
      RG-16:
        [
          "travaux d'étanchéité, de revêtement de toitures ou terrasses",
          'manipulation des goudrons, huiles et brais de houille',
        ]
    main:
      tables:
        - RG-16
        - RG-16bis
        - RG-57
        - RG-79
        - RG-98
        - RA-35
        - RA-35bis
        - RA-39
        - RA-53
        - RA-57bis
  - label: bardeur
    synonyms: [bardeuse, bardage, poseur de bardage, poseuse de bardage]
    classes:
      [
        upper-limb-movements,
        loads-construction,
        noise-metalwork,
        nailers,
        asbestos-cutting,
        construction-sites,
      ]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-98
        - RA-39
        - RA-46
        - RA-57bis
  - label: charpentier
    synonyms: [charpentière, charpenterie, carpenter, fustier]
    classes:
      [
        wood-dust,
        noise-woodworking,
        wood-preservatives,
        nailers,
        sanders,
        upper-limb-movements,
        kneeling,
        loads-construction,
        asbestos-cutting,
        construction-sites,
      ]
    main:
      tables:
        - RG-42
        - RG-47
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-36
        - RA-39
        - RA-46
        - RA-53
        - RA-57bis
  - label: charpentier métallique
    synonyms:
      [
        monteur en charpente métallique,
        construction métallique,
        monteur de structures métalliques,
        steel erector,
        monteur-levageur,
        monteuse en charpente métallique,
        monteuse de structures métalliques,
        monteuse-levageuse,
      ]
    classes:
      [
        grinding,
        impact-wrenches,
        arc-welding,
        lead-paint,
        upper-limb-movements,
        loads-construction,
        asbestos-maintenance,
        construction-sites,
      ]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-98
        - RA-29
        - RA-39
        - RA-46
        - RA-57bis
  - label: plombier
    synonyms:
      [
        plombière,
        plomberie,
        installateur sanitaire,
        plumber,
        poseur de compteurs d'eau,
        installatrice sanitaire,
        poseuse de compteurs d'eau,
      ]
    classes:
      [
        kneeling,
        upper-limb-movements,
        loads-construction,
        asbestos-maintenance,
        lead-solder,
        cadmium-brazing,
        hammer-drills,
        wastewater,
        construction-sites,
      ]
    links:
      RG-19: pose de canalisation d'eau ou d'égout
      RA-5: pose de canalisation d'eau ou d'égout
    main:
      tables:
        - RG-1
        - RG-30
        - RG-30bis
        - RG-57
        - RG-79
        - RG-98
        - RA-18
        - RA-39
        - RA-47
        - RA-47bis
        - RA-53
        - RA-57bis
  - label: chauffagiste
    synonyms:
      [
        installateur thermique,
        heating engineer,
        cheministe,
        poseur de poêles,
        monteur en chauffage,
        installatrice thermique,
        poseuse de poêles,
        monteuse en chauffage,
      ]
    classes:
      [
        kneeling,
        upper-limb-movements,
        loads-construction,
        asbestos-maintenance,
        soot-removal,
        furnace-gases,
        lead-solder,
        cadmium-brazing,
        hammer-drills,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-57
        - RG-64
        - RG-79
        - RG-98
        - RA-39
        - RA-40
        - RA-47
        - RA-47bis
        - RA-53
        - RA-57bis
  - label: entretien de chaudières
    synonyms:
      [
        dépanneur de chaudières,
        technicien de chauffage,
        dépanneuse de chaudières,
        technicienne de chauffage,
        entretien de brûleurs,
      ]
    classes:
      [
        kneeling,
        upper-limb-movements,
        loads-construction,
        asbestos-maintenance,
        soot-removal,
        furnace-gases,
        lead-solder,
        cadmium-brazing,
        hammer-drills,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-57
        - RG-64
        - RG-79
        - RG-98
        - RA-39
        - RA-40
        - RA-47
        - RA-47bis
        - RA-53
        - RA-57bis
  - label: frigoriste
    synonyms:
      [
        climaticien,
        technicien du froid,
        technicien CVC,
        refrigeration technician,
        climaticienne,
        technicienne du froid,
        technicienne CVC,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        cadmium-brazing,
        asbestos-maintenance,
        polyurethane-foams,
        loads-construction,
      ]
    links:
      RG-12: trichlorofluorométhane
      RG-27: réparation des appareils frigorifiques
      RG-66: fréons
      RA-21: trichlorofluorométhane
    main:
      tables:
        - RG-27
        - RG-30
        - RG-57
        - RG-61
        - RG-66
        - RG-98
        - RA-39
        - RA-42
        - RA-47
        - RA-57bis
  - label: électricien
    synonyms:
      [
        électricienne,
        électricien du bâtiment,
        électricité,
        installateur électrique,
        electrician,
        monteur électricien,
        domoticien,
        installateur d'alarmes,
        installateur de bornes de recharge,
        installatrice électrique,
        monteuse électricienne,
        domoticienne,
        installatrice d'alarmes,
        installatrice de bornes de recharge,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        climbing,
        hammer-drills,
        asbestos-maintenance,
        silica-construction,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-39
        - RA-47
        - RA-47bis
        - RA-53
        - RA-57bis
  - label: électricien industriel
    synonyms:
      [
        électrotechnicien,
        électrotechnicienne,
        électricien de maintenance,
        automaticien,
        automaticienne,
      ]
    classes: [upper-limb-movements, kneeling, asbestos-maintenance, chlorinated-degreasing]
    links:
      RG-9: l'entretien des transformateurs et des condensateurs
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-57
        - RA-39
        - RA-47
        - RA-47bis
  - label: monteur de réseaux électriques
    synonyms:
      [
        lignard,
        monteur de lignes,
        ligneur,
        lineworker,
        caténairiste,
        monteur en éclairage public,
        monteuse de réseaux électriques,
        lignarde,
        monteuse de lignes,
        ligneuse,
        monteuse en éclairage public,
      ]
    classes: [upper-limb-movements, climbing, utility-lines, loads-public-works, coal-tar]
    main:
      tables:
        - RG-19
        - RG-57
        - RG-98
        - RA-39
  - label: technicien télécom
    synonyms:
      [
        technicienne télécom,
        technicien fibre optique,
        installateur télécom,
        tireur de câbles,
        antenniste,
        technicien en télécommunication,
        technicien en téléphonie,
        monteur raccordeur,
        installatrice télécom,
        tireuse de câbles,
        monteuse raccordeuse,
      ]
    classes:
      [upper-limb-movements, kneeling, climbing, utility-lines, asbestos-maintenance, hammer-drills]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-79
        - RA-39
        - RA-47
        - RA-53
  - label: ascensoriste
    synonyms: [technicien d'ascenseurs, lift engineer, technicienne d'ascenseurs]
    classes:
      [
        upper-limb-movements,
        kneeling,
        lubricants,
        asbestos-maintenance,
        cleaning-solvents,
        loads-industrial-sites,
      ]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-57
        - RG-98
  - label: serrurier
    synonyms:
      [serrurière, métallier, métallière, serrurier-métallier, serrurerie, métallerie, locksmith]
    classes:
      [
        grinding,
        hammering,
        arc-welding,
        upper-limb-movements,
        loads-construction,
        lead-paint,
        asbestos-maintenance,
      ]
    main:
      tables:
        - RG-42
        - RG-44
        - RG-57
        - RG-69
        - RG-98
        - RA-29
        - RA-39
        - RA-46
        - RA-57bis
  - label: vitrier
    synonyms:
      [
        vitrière,
        miroitier,
        miroiterie,
        poseur de vitrages,
        glazier,
        poseur de miroirs,
        poseur de façades vitrées,
        miroitière,
        poseuse de vitrages,
        poseuse de miroirs,
        poseuse de façades vitrées,
      ]
    classes: [upper-limb-movements, loads-construction, lead-paint]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: poseur de menuiseries
    synonyms:
      [
        poseur de fenêtres,
        poseur de fermetures,
        storiste,
        poseur de vérandas,
        window fitter,
        poseuse de menuiseries,
        poseuse de fenêtres,
        poseuse de fermetures,
        poseuse de vérandas,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        loads-construction,
        hammer-drills,
        polyurethane-foams,
        asbestos-cutting,
        wood-dust,
      ]
    main:
      tables:
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-29
        - RA-39
        - RA-53
        - RA-57bis
  - label: cuisiniste
    synonyms:
      [
        poseur de cuisines,
        monteur de meubles,
        kitchen fitter,
        poseuse de cuisines,
        monteuse de meubles,
      ]
    classes: [upper-limb-movements, kneeling, loads-delivery, wood-dust, sanders]
    main:
      tables:
        - RG-57
        - RG-79
        - RG-98
        - RA-39
        - RA-53
        - RA-57bis
  - label: échafaudeur
    synonyms:
      [monteur d'échafaudages, échafaudage, scaffolder, échafaudeuse, monteuse d'échafaudages]
    classes: [upper-limb-movements, climbing, hammering, construction-sites, loads-industrial-sites]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
  - label: cordiste
    synonyms: [travaux sur cordes, rope access technician]
    classes: [upper-limb-movements, hammer-drills, silica-construction]
    main:
      tables:
        - RG-57
        - RA-39
  - label: calorifugeur
    synonyms: [calorifugeuse, calorifugeage, isolation industrielle, floqueur, flocage, lagger]
    classes: [asbestos-insulation, polyurethane-foams, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-30ter
        - RA-47
        - RA-47bis
        - RA-47ter
  - label: poseur d'isolation
    synonyms:
      [
        isolation thermique,
        isolateur,
        projeteur de mousse,
        insulation installer,
        poseuse d'isolation,
        projeteuse de mousse,
      ]
    classes:
      [asbestos-insulation, polyurethane-foams, upper-limb-movements, kneeling, loads-construction]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-62
        - RA-39
        - RA-43
        - RA-47
  - label: désamianteur
    synonyms: [désamianteuse, opérateur de désamiantage, opératrice de désamiantage]
    classes: [asbestos-removal, upper-limb-movements, loads-industrial-sites]
    main:
      tables:
        - RG-30
        - RG-30bis
        - RG-30ter
        - RA-47
        - RA-47bis
        - RA-47ter
  - label: démolisseur
    synonyms:
      [
        démolition,
        déconstruction,
        ouvrier de démolition,
        curage de bâtiment,
        demolition worker,
        gravatier,
        démolisseuse,
        gravatière,
      ]
    classes:
      [
        asbestos-removal,
        silica-construction,
        jackhammers,
        digging-tools,
        earthmoving-machines,
        lead-paint,
        upper-limb-movements,
        loads-construction,
        construction-sites,
      ]
    main:
      tables:
        - RG-25
        - RG-30
        - RG-42
        - RG-57
        - RG-69
        - RG-98
        - RA-22
        - RA-29
        - RA-39
        - RA-46
        - RA-47
        - RA-57bis
  - label: diagnostiqueur immobilier
    synonyms: [diagnostiqueuse immobilière]
    links:
      RG-30: locaux et annexes revêtus ou contenant des matériaux à base d'amiante
      RA-47: locaux et annexes revêtus ou contenant des matériaux à base d'amiante
  - label: terrassier
    synonyms: [terrassement, ouvrier terrassier, groundworker, terrassière, ouvrière terrassière]
    classes:
      [
        jackhammers,
        digging-tools,
        earthmoving-machines,
        silica-construction,
        trenches,
        upper-limb-movements,
        loads-public-works,
        construction-sites,
      ]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-97
        - RG-98
        - RA-29
        - RA-39
        - RA-46
        - RA-57
  - label: conducteur d'engins
    synonyms:
      [
        conductrice d'engins,
        conducteur d'engins de chantier,
        chauffeur d'engins,
        pelleteur,
        pelliste,
        conducteur de pelle,
        heavy equipment operator,
        conducteur de bulldozer,
        conducteur de chargeuse,
        chauffeuse d'engins,
      ]
    classes: [earthmoving-machines, silica-construction, repeated-gripping]
    main:
      tables:
        - RG-42
        - RG-97
        - RA-46
        - RA-57
  - label: grutier
    synonyms: [grutière, conducteur de grue, grue, crane operator]
    classes: [crane-operation, hand-movements]
    main:
      tables:
        - RG-97
  - label: canalisateur
    synonyms:
      [
        canalisatrice,
        poseur de canalisations,
        pose de canalisations,
        pipelayer,
        poseuse de canalisations,
      ]
    classes:
      [
        wastewater,
        trenches,
        asbestos-cutting,
        jackhammers,
        cement-on-site,
        silica-construction,
        upper-limb-movements,
        kneeling,
        loads-public-works,
        construction-sites,
      ]
    links:
      RG-7: travaux effectués dans les égouts
      RG-19:
        [
          pose de canalisation d'eau ou d'égout,
          travaux effectués dans les égouts,
          'les tranchées, les tunnels, les galeries, les souterrains',
        ]
      RA-5:
        [
          pose de canalisation d'eau ou d'égout,
          travaux effectués dans les égouts,
          'les tranchées, les tunnels, les galeries, les souterrains',
        ]
    main:
      tables:
        - RG-19
        - RG-30
        - RG-57
        - RG-69
        - RG-79
        - RG-98
        - RA-5
        - RA-29
        - RA-39
        - RA-47
        - RA-53
  - label: travaux routiers
    synonyms:
      [
        ouvrier routier,
        constructeur de routes,
        road worker,
        ouvrière routière,
        constructrice de routes,
      ]
    classes:
      [
        road-binders,
        jackhammers,
        earthmoving-machines,
        silica-construction,
        upper-limb-movements,
        loads-public-works,
        construction-sites,
      ]
    links:
      RG-19: construction et entretien des voies de circulation
    main:
      tables:
        - RG-16
        - RG-16bis
        - RG-42
        - RG-57
        - RG-97
        - RG-98
        - RA-35
        - RA-35bis
        - RA-39
        - RA-46
        - RA-57
  - label: applicateur d'enrobés
    synonyms:
      [
        tireur au râteau,
        goudronneur,
        goudronnage,
        bitumage,
        bitumier,
        gravillonneur,
        répandeur,
        applicatrice d'enrobés,
        tireuse au râteau,
      ]
    classes:
      [
        road-binders,
        jackhammers,
        earthmoving-machines,
        silica-construction,
        upper-limb-movements,
        loads-public-works,
        construction-sites,
      ]
    links:
      RG-19: construction et entretien des voies de circulation
    main:
      tables:
        - RG-16
        - RG-16bis
        - RG-42
        - RG-57
        - RG-97
        - RG-98
        - RA-35
        - RA-35bis
        - RA-39
        - RA-46
        - RA-57
  - label: cantonnier
    synonyms:
      [
        cantonnière,
        agent de voirie,
        agent des routes,
        ouvrier autoroutier,
        agent d'exploitation des routes,
        ouvrière autoroutière,
      ]
    classes:
      [
        garden-machinery,
        jackhammers,
        road-binders,
        pesticide-use,
        tractor-driving,
        upper-limb-movements,
        loads-public-works,
      ]
    links:
      RG-19: [curage des fossés, construction et entretien des voies de circulation]
      RA-5: curage des fossés
      RA-5bis: toute zone présentant un couvert végétal
    main:
      tables:
        - RG-19
        - RG-42
        - RG-57
        - RG-69
        - RG-97
        - RG-98
        - RA-5
        - RA-29
        - RA-39
        - RA-46
        - RA-57
  - label: paveur
    synonyms: [paveuse, pavage, poseur de bordures, dalleur, poseuse de bordures]
    classes:
      [
        kneeling,
        upper-limb-movements,
        loads-public-works,
        cement-on-site,
        silica-cutting,
        noise-minerals,
        hammering,
        construction-sites,
      ]
    main:
      tables:
        - RG-25
        - RG-57
        - RG-79
        - RG-98
        - RA-22
        - RA-39
        - RA-53
  - label: foreur
    synonyms:
      [
        foreuse,
        forage,
        sondeur,
        puisatier,
        driller,
        fonceur de puits,
        sondeuse,
        puisatière,
        fonceuse de puits,
      ]
    classes:
      [
        silica-extraction,
        jackhammers,
        cement-on-site,
        lubricants,
        upper-limb-movements,
        loads-public-works,
        construction-sites,
        trenches,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-69
        - RG-98
        - RA-29
        - RA-46
  - label: scieur-carotteur
    synonyms:
      [
        carottage,
        sciage du béton,
        rainurage,
        ponçage du béton,
        rainureuse,
        carotteuse,
        découpeuse thermique,
      ]
    classes:
      [
        silica-cutting,
        noise-minerals,
        hammer-drills,
        asbestos-cutting,
        upper-limb-movements,
        loads-industrial-sites,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-69
        - RA-22
        - RA-29
  - label: ouvrier de tunnel
    synonyms:
      [travaux souterrains, tunnelier, creusement de tunnel, tunnel worker, ouvrière de tunnel]
    classes:
      [
        silica-extraction,
        trenches,
        jackhammers,
        earthmoving-machines,
        noise-explosives,
        loads-public-works,
        construction-sites,
        cement-public-works,
      ]
    links:
      RG-28: travaux souterrains effectués à des températures égales ou supérieures à 20 °C
      RG-29: interventions en milieu hyperbare
      RG-43bis: résines urée formol pour la consolidation de terrain
    main:
      tables:
        - RG-25
        - RG-28
        - RG-29
        - RG-42
        - RG-69
        - RG-98
  - label: poseur de voies
    synonyms:
      [
        agent de la voie,
        poseur de voies ferrées,
        travaux ferroviaires,
        track worker,
        poseuse de voies,
        poseuse de voies ferrées,
      ]
    classes:
      [
        jackhammers,
        grinding,
        coal-tar,
        silica-construction,
        upper-limb-movements,
        kneeling,
        loads-public-works,
      ]
    links:
      RG-19: construction et entretien des voies de circulation
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RG-98
  - label: ramoneur
    synonyms: [ramoneuse, ramonage, chimney sweep]
    classes: [soot-removal, furnace-gases, asbestos-maintenance, upper-limb-movements]
    main:
      label: suies
      tables:
        - RG-16
        - RG-16bis
        - RG-36bis
        - RA-25bis
        - RA-35
        - RA-35bis
  - label: fumiste
    synonyms:
      [
        maçon fumiste,
        fumisterie,
        briqueteur réfractaire,
        réfection de fours,
        briqueteuse réfractaire,
      ]
    classes:
      [
        asbestos-insulation,
        cement-on-site,
        jackhammers,
        upper-limb-movements,
        kneeling,
        loads-construction,
      ]
    links:
      RG-16: imprégnation de briques réfractaires
      RG-25: produits réfractaires
    main:
      tables:
        - RG-25
        - RG-30
        - RG-30bis
        - RG-57
        - RG-98
        - RA-39
        - RA-47
        - RA-47bis
        - RA-57bis
  - label: applicateur de résine
    synonyms:
      [résineur, poseur de sols en résine, applicatrice de résine, poseuse de sols en résine]
    classes:
      [
        epoxy-resins,
        amine-hardeners,
        polyurethane-coatings,
        methyl-methacrylate,
        cleaning-solvents,
        kneeling,
        repeated-gripping,
      ]
    main:
      tables:
        - RG-51
        - RG-57
        - RG-62
        - RG-79
        - RG-82
        - RG-84
        - RA-39
        - RA-43
        - RA-44
        - RA-48
        - RA-53
  - label: tailleur de pierre
    synonyms:
      [
        tailleuse de pierre,
        taille de pierre,
        sculpteur sur pierre,
        graveur sur pierre,
        stonemason,
        sculptrice sur pierre,
        graveuse sur pierre,
      ]
    classes:
      [
        silica-stonework,
        noise-minerals,
        jackhammers,
        hammering,
        upper-limb-movements,
        loads-construction,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-57
        - RG-69
        - RA-22
        - RA-29
        - RA-39
        - RA-46
  - label: marbrier
    synonyms: [marbrière, granitier, marbrerie, marbrier funéraire, granitière]
    classes:
      [
        silica-stonework,
        noise-minerals,
        grinding,
        cement-on-site,
        upper-limb-movements,
        loads-construction,
        loads-funerals,
      ]
    main:
      tables:
        - RG-25
        - RG-42
        - RG-57
        - RG-69
        - RG-98
        - RA-22
        - RA-29
        - RA-39
        - RA-46
        - RA-57bis
  - label: façonnier de plans de travail
    synonyms: [façonnière de plans de travail]
    classes: [silica-stonework, noise-minerals, grinding, upper-limb-movements, loads-manufacturing]
  - label: géomètre
    synonyms:
      [
        géomètre-topographe,
        topographe,
        arpenteur,
        expert foncier,
        land surveyor,
        arpenteuse,
        experte foncière,
      ]
    links:
      RG-19: expertise agricole et foncière, arpentage et levé de plan
      RA-5bis: toute zone présentant un couvert végétal
  - label: agent de maintenance des bâtiments
    synonyms:
      [
        agent technique,
        ouvrier d'entretien,
        factotum,
        homme toutes mains,
        homme d'entretien,
        agent multiservice,
        agente de maintenance des bâtiments,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        climbing,
        asbestos-maintenance,
        hammer-drills,
        solvent-coatings,
      ]
    main:
      tables:
        - RG-30
        - RG-57
        - RG-79
        - RA-39
        - RA-47
        - RA-53
  - label: agent communal
    synonyms:
      [
        employé communal,
        agent municipal,
        agent technique territorial,
        adjoint technique,
        agent de mairie,
        employé municipal,
        employé de mairie,
        employée communale,
        adjointe technique,
        employée municipale,
        employée de mairie,
      ]
    classes: [garden-machinery, pesticide-use, upper-limb-movements, kneeling, cleaning-products]
    main:
      tables:
        - RG-42
        - RG-57
        - RG-69
        - RG-79
        - RA-29
        - RA-39
        - RA-46
        - RA-53
  - label: fontainier
    synonyms: [agent de réseau d'eau potable, fontenier, fontainière, fontenière]
    classes: [trenches, utility-lines, asbestos-cutting, lead-handling, kneeling, repeated-gripping]
    main:
      tables:
        - RG-19
        - RG-30
        - RG-57
        - RG-79
        - RA-5
        - RA-39
        - RA-47
        - RA-53
  - label: installateur photovoltaïque
    synonyms:
      [poseur de panneaux solaires, installatrice photovoltaïque, poseuse de panneaux solaires]
    classes: [upper-limb-movements, kneeling, climbing, loads-construction, hammer-drills]
    main:
      tables:
        - RG-57
        - RG-79
        - RG-98
        - RA-39
        - RA-53
        - RA-57bis
  - label: marquage routier
    synonyms: [applicateur de signalisation, applicatrice de signalisation]
    classes: [solvent-coatings, methyl-methacrylate, upper-limb-movements]
    main:
      tables:
        - RG-57
        - RG-84
        - RA-39
        - RA-48
