# Tasks, tools and physical exposures, whatever the trade.

entries:
  - label: port de charges lourdes
    synonyms:
      [
        manutention manuelle,
        manutention,
        charges lourdes,
        porter des charges,
        soulever des charges,
        levage manuel,
        heavy lifting,
        manual handling,
      ]
    links:
      RG-79: ports de charges exécutés habituellement en position agenouillée ou accroupie
      RG-98: manutention manuelle habituelle de charges lourdes
      RA-53: ports de charges exécutés habituellement en position agenouillée ou accroupie
      RA-57bis: manutention manuelle habituelle de charges lourdes
    main:
      label: atteintes du rachis lombaire
      tables:
        - RG-98
        - RA-57bis
  - label: port de charges
    synonyms: [manutention de charges]
    links:
      RG-79: ports de charges exécutés habituellement en position agenouillée ou accroupie
      RG-98: manutention manuelle habituelle de charges lourdes
      RA-53: ports de charges exécutés habituellement en position agenouillée ou accroupie
      RA-57bis: manutention manuelle habituelle de charges lourdes
    main:
      label: atteintes du rachis lombaire
      tables:
        - RG-98
        - RA-57bis
  - label: manutention de patients
    synonyms: [manutention de personnes, transfert de patients, port de malades, patient handling]
    classes: [loads-patients, loads-stretchers]
  - label: palettisation
    synonyms:
      [dépalettisation, chargement de camions, déchargement de camions, dépotage de conteneurs]
    classes: [loads-manufacturing, loads-freight, upper-limb-movements]
  - label: gestes répétitifs
    synonyms:
      [
        mouvements répétitifs,
        gestes répétés,
        mouvements répétés,
        travail répétitif,
        tâches répétitives,
        travail à la chaîne,
        cadence élevée,
        repetitive movements,
        mêmes gestes,
        travail cadencé,
      ]
    classes: [upper-limb-movements]
  - label: postures pénibles
    synonyms: [postures contraignantes, gestes et postures, mauvaise posture, awkward postures]
    classes: [raised-arms, elbow-pressure, kneeling, tiptoe-posture]
  - label: travail à genoux
    synonyms:
      [
        position agenouillée,
        agenouillement,
        travail accroupi,
        position accroupie,
        accroupissement,
        kneeling,
        squatting,
      ]
    classes: [kneeling]
  - label: travail bras levés
    synonyms: [bras en l'air, bras en élévation, bras au-dessus des épaules, overhead work]
    classes: [raised-arms]
  - label: appui sur les coudes
    synonyms: [travail accoudé]
    classes: [elbow-pressure]
  - label: montée d'escaliers
    synonyms: [travail sur échelle, escabeau]
    classes: [climbing]
  - label: travail sur la pointe des pieds
    classes: [tiptoe-posture]
  - label: travail sur écran
    synonyms:
      [
        ordinateur,
        travail sur ordinateur,
        clavier,
        souris d'ordinateur,
        bureautique,
        télétravail,
        computer work,
      ]
    classes: [hand-movements, elbow-pressure]
  - label: vissage
    synonyms: [tournevis, visseuse, serrage manuel]
    classes: [repeated-gripping]
  - label: travail au couteau
    synonyms: [découpe au couteau, ciseaux]
    classes: [repeated-gripping]
  - label: pipetage
    classes: [hand-movements]
  - label: sécateur
    synonyms: [taille de la vigne, taille des arbres fruitiers, pruning]
    classes: [repeated-gripping]
    links:
      RA-29: utilisation de sécateurs pneumatiques
    main:
      tables:
        - RG-57
        - RA-39
  - label: traite des vaches
    synonyms: [trayeur, trayeuse, salle de traite, milking]
    classes: [upper-limb-movements, ruminants, cattle, mammals, animal-allergens]
    main:
      tables:
        - RG-24
        - RG-53
        - RG-57
        - RA-6
        - RA-39
        - RA-49
  - label: bruit
    synonyms:
      [travail bruyant, nuisances sonores, niveau sonore, décibels, machines bruyantes, noise]
    links:
      RG-42: bruits lésionnels
      RA-46: bruits lésionnels
  - label: vibrations
    synonyms: [vibrations mécaniques, trépidations]
    links:
      RG-69: vibrations et chocs transmis par certaines machines-outils
      RG-97: vibrations de basses et moyennes fréquences
      RA-29: vibrations et chocs transmis par certaines machines-outils
      RA-57: vibrations de basses et moyennes fréquences
  - label: outils vibrants
    synonyms:
      [vibrations main-bras, machines vibrantes, outillage électroportatif, hand-arm vibration]
    links:
      RG-69: vibrations et chocs transmis par certaines machines-outils
      RA-29: vibrations et chocs transmis par certaines machines-outils
  - label: vibrations du corps entier
    synonyms: [secousses, whole-body vibration]
    links:
      RG-97: transmises au corps entier
      RA-57: transmises au corps entier
  - label: marteau-piqueur
    synonyms:
      [
        brise-béton,
        burineur,
        burinage,
        marteau pneumatique,
        outils pneumatiques,
        bouchardeuse,
        jackhammer,
        fouloir,
        dérouilleur à aiguilles,
        marteau démolisseur,
      ]
    classes: [jackhammers, repeated-gripping]
    main:
      tables:
        - RG-42
        - RG-69
        - RA-29
        - RA-46
  - label: perforateur
    synonyms: [marteau perforateur, perceuse, perceuse à percussion, hammer drill]
    classes: [hammer-drills, repeated-gripping]
    main:
      tables:
        - RG-69
        - RA-29
  - label: clé à choc
    synonyms: [boulonneuse, impact wrench, visseuse à choc]
    classes: [impact-wrenches]
  - label: meuleuse
    synonyms:
      [disqueuse, meulage, ébarbeuse portative, polisseuse portative, angle grinder, lustreuse]
    classes: [grinding]
  - label: ponceuse
    synonyms: [sander]
    classes: [sanders]
    links:
      RG-42: défonceuses, ponceuses
    main:
      tables:
        - RG-69
        - RA-29
  - label: scie sauteuse
    synonyms: [jigsaw, scie sabre]
    classes: [sanders]
  - label: ponçage
    synonyms: [ponceur, sanding]
    classes: [sanders, upper-limb-movements, silica-cutting, wood-dust, asbestos-cutting]
    main:
      tables:
        - RG-25
        - RG-47
        - RG-57
        - RG-69
        - RA-22
        - RA-29
        - RA-36
        - RA-39
  - label: tronçonneuse
    synonyms: [scie à chaîne, tronçonnage, chainsaw]
    classes: [chainsaws, petrol-tools]
    main:
      tables:
        - RG-42
        - RG-69
        - RA-29
        - RA-46
  - label: débroussailleuse
    synonyms: [débroussaillage, taille-haie, rotofil, brush cutter]
    classes: [garden-machinery, petrol-tools]
    main:
      tables:
        - RG-42
        - RG-69
        - RA-29
        - RA-46
  - label: tondeuse
    synonyms: [tonte de pelouse, tondeuse autoportée, lawnmower]
    links:
      RG-42: moteurs thermiques
      RA-29: les tondeuses
      RA-46: tonte de pelouse
      RA-57: tondeuses autoportées
  - label: motoculteur
    synonyms: [motobineuse, motohoue]
    links:
      RA-29: les motohoues, les motoculteurs
      RA-46: outils mus par les propulseurs ou moteurs
  - label: pilonneuse
    synonyms: [plaque vibrante, dameuse portative]
    links:
      RG-42: moteurs thermiques
      RG-69: machines percutantes
      RA-29: machines percutantes
      RA-46: moteurs thermiques
  - label: aiguille vibrante
    synonyms: [table vibrante, vibrage du béton]
    classes: [noise-concrete-vibrators]
  - label: cloueuse
    synonyms: [cloueur, agrafeuse pneumatique, riveteuse, rivetage, riveur, nail gun]
    classes: [nailers]
    links:
      RG-42: [le rivetage, clouteuses]
      RA-46: le rivetage
  - label: pistolet de scellement
    classes: [fastening-guns]
  - label: martelage
    synonyms: [marteau, frappe à la masse, hammering]
    classes: [hammering, repeated-gripping]
    links:
      RG-42: le martelage
      RA-46: le martelage
    main:
      tables:
        - RG-69
        - RA-29
  - label: frappe avec la paume
    synonyms: [main utilisée comme marteau]
    links:
      RG-69: talon de la main en percussion directe itérative
      RA-29: talon de la main en percussion directe itérative
  - label: machines à bois
    synonyms:
      [
        scie circulaire,
        scie à ruban,
        raboteuse,
        dégauchisseuse,
        toupie,
        défonceuse,
        travail du bois,
        woodworking,
      ]
    classes: [noise-woodworking, wood-dust]
    main:
      tables:
        - RG-42
        - RG-47
        - RA-36
        - RA-46
  - label: engins de chantier
    synonyms:
      [
        conduite d'engins,
        pelleteuse,
        pelle mécanique,
        tractopelle,
        mini-pelle,
        bulldozer,
        chargeuse,
        niveleuse,
        compacteur,
        tombereau,
        dumper,
        excavator,
        rouleau compresseur,
        pelle hydraulique,
        scraper,
        chariot télescopique,
        Manitou,
      ]
    classes: [earthmoving-machines]
  - label: chariot élévateur
    synonyms: [transpalette autoporté, gerbeur autoporté, Fenwick, forklift]
    classes: [forklift-driving]
  - label: tracteur
    synonyms:
      [
        conduite de tracteur,
        engins agricoles,
        moissonneuse-batteuse,
        ensileuse,
        tractor,
        enjambeur,
        machine à vendanger,
      ]
    classes: [tractor-driving, noise-farm-machinery]
    main:
      tables:
        - RG-97
        - RA-57
  - label: conduite de poids lourd
    synonyms:
      [camion, poids lourd, semi-remorque, conduite de camion, camion toupie, tracteur de parc]
    classes: [truck-driving]
  - label: sulky
    links:
      RA-57: conduite des sulkys de courses et d'entraînement de trot
  - label: concassage
    synonyms: [concasseur, criblage, broyage de minerais]
    classes: [crushers, silica-crushing]
    links:
      RG-20ter: travaux de concassage et de broyage
      RG-39: concassage, broyage, tamisage
      RG-44: broyage, concassage et traitement des minerais de fer
      RG-73: concassage, broyage, tamisage
      RG-94: travaux de concassage
    main:
      tables:
        - RG-25
        - RG-42
        - RG-97
        - RA-22
        - RA-57
  - label: sablage
    synonyms: [sableur, sableuse, grenaillage, grenailleur, décapage au jet de sable, sandblasting]
    classes: [lead-paint, upper-limb-movements]
    links:
      RG-25: décapage ou de polissage au jet de sable
      RG-42: le grenaillage manuel, le sablage manuel
      RA-22: poussières minérales renfermant de la silice cristalline
      RA-46: travaux sur métaux par percussion, abrasion ou projection
    main:
      tables:
        - RG-25
        - RG-42
        - RA-22
        - RA-46
  - label: désamiantage
    synonyms: [déflocage, retrait d'amiante, décalorifugeage, asbestos removal]
    classes: [asbestos-removal]
  - label: soudage
    synonyms: [soudure, welding]
    classes:
      [
        arc-welding,
        cadmium-brazing,
        lead-solder,
        rosin-flux,
        asbestos-heat-protection,
        incandescent-materials,
      ]
    links:
      RG-70bis: technique de soudage
    main:
      tables:
        - RG-44
        - RG-61
        - RG-66
        - RG-71
        - RA-42
        - RA-45
  - label: fumées de soudage
    synonyms: [fumées de soudure, welding fumes]
    classes: [arc-welding, cadmium-brazing]
    links:
      RG-64: émanations d'oxyde de carbone provenant d'origines diverses
      RG-66: colophane chauffée, notamment de la soudure
      RG-70bis: technique de soudage
      RA-40: émanations d'oxyde de carbone provenant d'origines diverses
    main:
      tables:
        - RG-44
  - label: brasage
    synonyms: [brasure, braseur, braseuse]
    classes: [cadmium-brazing, lead-solder, rosin-flux]
  - label: brasage tendre
    synonyms: [soudure à l'étain, fer à souder, soldering]
    classes: [lead-solder, rosin-flux]
  - label: oxycoupage
    synonyms: [chalumeau, oxycoupeur, chalumiste, découpage au chalumeau, oxycoupeuse]
    classes: [lead-paint, cadmium-brazing, incandescent-materials, asbestos-heat-protection]
    links:
      RG-44: fumées, contenant des particules de fer
  - label: thermosoudage
    synonyms: [soudure du plastique, emballage sous film]
    classes: [heated-plastics]
  - label: soudage par ultrasons
    synonyms: [découpe par ultrasons]
    links:
      RG-42: soudage et d'usinage par ultrasons
  - label: dégraissage
    synonyms: [dégraisseur, dégraissage des métaux, nettoyage de pièces, degreasing, dégraisseuse]
    classes: [chlorinated-degreasing, cleaning-solvents]
    links:
      RG-4: de nettoyage
      RG-4bis: de nettoyage
      RG-9: agent de dégraissage
      RG-11: teinture-dégraissage
      RA-8: dégraissage du matériel agricole
      RA-19bis: de nettoyage, de décapage
    main:
      tables:
        - RG-12
        - RG-84
        - RG-101
        - RA-21
        - RA-48
  - label: décapage de peintures
    synonyms: [décapeur de meubles, grattage de peintures, paint stripping, décapeuse de meubles]
    classes: [lead-paint, cleaning-solvents]
    links:
      RG-4bis: comme décapants
      RG-12: dichlorométhane
      RA-19bis: de décapage
      RA-21: dichlorométhane
  - label: décapage des métaux
    synonyms: [décapage de l'inox, pickling]
    classes: [hydrofluoric-acid]
    links:
      RG-21: décapage des métaux
  - label: détartrage de chaudières
    links:
      RG-21: détartrage des chaudières
  - label: collage
    synonyms: [encollage, encolleur, colleuse, gluing]
    classes:
      [
        solvent-coatings,
        hexane-adhesives,
        epoxy-resins,
        polyurethane-adhesives,
        cyanoacrylate-adhesives,
        formaldehyde-adhesives,
        methyl-methacrylate,
      ]
    main:
      tables:
        - RG-51
        - RG-59
        - RG-62
        - RG-65
        - RG-66
        - RG-84
        - RA-41
        - RA-43
        - RA-44
        - RA-45
        - RA-48
  - label: vidange de moteurs
    synonyms: [graissage, graisseur, lubrification, graisseuse]
    classes: [lubricants, used-engine-oil]
  - label: paraffinage
    synonyms: [pulvérisation d'huile]
    links:
      RG-36: [travaux de paraffinage, pulvérisation d'huile minérale]
      RA-25: [travaux de paraffinage, pulvérisation d'huile minérale]
  - label: nettoyage de cuves
    synonyms: [nettoyage de citernes, dégazage de cuves]
    classes: [cleaning-solvents]
    links:
      RG-4: travaux en citerne
      RG-4bis: travaux en citerne
      RA-19: travaux en citerne
  - label: désinfection
    synonyms: [désinfecteur, agent de désinfection, disinfection, désinfectrice]
    classes: [disinfectants, formaldehyde-disinfection]
    main:
      tables:
        - RG-43
        - RG-65
        - RG-66
        - RA-28
        - RA-44
        - RA-45
  - label: épandage de pesticides
    synonyms: [traitement des cultures, pulvérisateur, sulfatage, crop spraying]
    classes: [pesticide-use, insecticide-use, herbicide-use]
    main:
      tables:
        - RG-102
        - RA-58
        - RA-59
        - RA-61
  - label: désherbage
    synonyms: [désherbage chimique]
    classes: [pesticide-use, herbicide-use]
    main:
      tables:
        - RG-102
        - RA-58
        - RA-59
        - RA-61
  - label: fumigation
    synonyms: [fumigateur, désinfection des sols]
    classes: [pesticide-use]
    links:
      RG-22: emploi du sulfure de carbone
      RG-26: agent de désinsectisation
      RA-8: traitement des sols
      RA-23: traitement des sols
    main:
      tables:
        - RG-26
  - label: fenaison
    synonyms: [manipulation de foin, paillage, fourrage]
    classes: [mouldy-hay, allergenic-products]
    links:
      RG-66: poussières végétales
  - label: travail en forêt
    synonyms: [milieu forestier]
    classes: [forests]
    links:
      RG-19: forêt, bois, bocage, steppe ou lande
  - label: contact avec les animaux
    synonyms: [soins aux animaux, travail avec des animaux]
    classes:
      [
        animal-care,
        mammals,
        animal-allergens,
        ruminants,
        cattle,
        pigs,
        birds,
        rabies-suspect-animals,
      ]
    links:
      RG-68: léporidés, de petits rongeurs et d'animaux à fourrure
      RA-7: léporidés, de petits rongeurs et d'animaux à fourrure
    main:
      tables:
        - RG-19
        - RG-24
        - RG-46
        - RG-53
        - RG-66
        - RG-86
        - RA-5
        - RA-6
        - RA-15
        - RA-45
        - RA-49
        - RA-50
  - label: contact avec le sang
    synonyms:
      [
        accident d'exposition au sang,
        AES,
        piqûre d'aiguille,
        liquides biologiques,
        DASRI,
        needlestick,
      ]
    links:
      RG-45: produits biologiques d'origine humaine et aux objets contaminés
      RA-33: produits biologiques d'origine humaine et aux objets contaminés
  - label: contact avec des malades
    synonyms: [contact avec des patients]
    classes: [care-staff, infectious-patient-care]
    main:
      tables:
        - RG-40
        - RG-45
        - RG-76
        - RG-100
        - RA-33
  - label: port de gants
    synonyms: [gants en caoutchouc]
    classes: [latex-gloves]
    links:
      RG-65: sulfure de tétraméthyl-thiurame
  - label: climatisation
    synonyms: [locaux climatisés, humidificateur, air conditioning]
    links:
      RG-66bis: atmosphère est climatisée ou humidifiée par dispositif central
  - label: rayons X
    synonyms: [radiographie, radioscopie, appareil de radiologie, X-rays]
    classes: [industrial-radiation]
  - label: rayonnements ionisants
    synonyms:
      [
        radiations ionisantes,
        radiations,
        radioactivité,
        irradiation,
        sources radioactives,
        rayons gamma,
        nucléaire,
        ionising radiation,
      ]
    classes: [industrial-radiation]
  - label: ionisation des aliments
    links:
      RG-6: industries ou commerces utilisant les rayons X
      RA-20: la conservation et l'analyse de produits agricoles
  - label: rayonnement thermique
    synonyms: [infrarouges, rayonnement infrarouge, verre en fusion, infrared]
    classes: [incandescent-materials]
    links:
      RG-71bis: rayonnement thermique associé aux poussières
  - label: métal en fusion
    synonyms: [coulée de métal]
    classes: [incandescent-materials]
  - label: travail à la chaleur
    synonyms: [chaleur, haute température, ambiance chaude, heat]
    classes: [incandescent-materials]
    links:
      RG-58: travaux effectués dans les mines de potasse exposant à une température
      RG-71bis: rayonnement thermique associé aux poussières
  - label: plongée
    synonyms:
      [
        hyperbarie,
        plongée sous-marine,
        milieu hyperbare,
        travail hyperbare,
        caisson hyperbare,
        tubiste,
        diving,
        plongeur sous-marin,
        travaux sous-marins,
      ]
    links:
      RG-29: [travaux effectués par les plongeurs, interventions en milieu hyperbare]
  - label: travail en vol
    synonyms: [hypobarie, milieu hypobare, cabine pressurisée]
    classes: [flight-duty]
  - label: variations de pression
    classes: [flight-duty]
    links:
      RG-29: interventions en milieu hyperbare
  - label: soudage à l'arc
    synonyms: [soudure à l'arc, poste à souder, arc welding]
    classes:
      [arc-welding, cadmium-brazing, lead-paint, asbestos-heat-protection, incandescent-materials]
    main:
      tables:
        - RG-44
  - label: transpalette manuel
    synonyms: [transpalette, tire-palette]
    classes: [loads-storage, upper-limb-movements]
