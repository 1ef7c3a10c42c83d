# Cleaning, waste, personal services, retail, offices, safety, sport and the arts.

entries:
  - label: agent d'entretien
    synonyms:
      [
        agente d'entretien,
        agent de nettoyage,
        agent de propreté,
        agent de service,
        technicien de surface,
        technicienne de surface,
        nettoyage,
        propreté,
        cleaner,
      ]
    classes:
      [
        upper-limb-movements,
        kneeling,
        cleaning-products,
        disinfectants,
        latex-gloves,
        care-service-staff,
      ]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-76
        - RG-79
        - RG-95
        - RA-39
        - RA-44
        - RA-45
        - RA-53
  - label: femme de ménage
    synonyms:
      [
        aide ménagère,
        homme de ménage,
        ménage,
        employée de maison,
        employé de maison,
        housekeeper,
        employé familial,
        employée familiale,
      ]
    classes: [upper-limb-movements, kneeling, cleaning-products, latex-gloves]
  - label: femme de chambre
    synonyms: [valet de chambre, gouvernante, employé d'étage, hôtellerie, hôtel, chambermaid]
    classes: [upper-limb-movements, kneeling, cleaning-products, latex-gloves]
  - label: laveur de vitres
    synonyms: [laveuse de vitres, laveur de carreaux, window cleaner]
    classes: [upper-limb-movements, climbing, cleaning-products]
  - label: nettoyeur industriel
    synonyms: [nettoyage industriel]
    classes: [upper-limb-movements, cleaning-products, disinfectants, cleaning-solvents]
  - label: laveur de voitures
    synonyms: [préparateur automobile, lavage automobile]
    classes: [upper-limb-movements, kneeling, cleaning-products, cleaning-solvents]
  - label: gardien d'immeuble
    synonyms: [gardienne d'immeuble, concierge, employé d'immeuble, caretaker]
    classes: [upper-limb-movements, climbing, cleaning-products, loads-waste]
  - label: éboueur
    synonyms: [éboueuse, ripeur, collecte des déchets, ramassage des ordures, refuse collector]
    classes: [loads-waste, waste-handling, upper-limb-movements, knee-movements, rodents]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-98
        - RA-33
        - RA-39
  - label: agent de tri des déchets
    synonyms:
      [
        agent de tri,
        agente de tri,
        centre de tri,
        déchetterie,
        déchèterie,
        trieur de déchets,
        valoriste,
        recyclage,
        waste sorter,
      ]
    classes: [loads-waste, waste-handling, upper-limb-movements, rodents]
    links:
      RG-66bis: filières de traitement des déchets
    main:
      tables:
        - RG-45
        - RG-57
        - RG-66bis
        - RG-98
        - RA-33
        - RA-39
  - label: compostage
    synonyms: [plateforme de compostage, méthanisation]
    classes: [mouldy-hay, earthmoving-machines, rodents]
    links:
      RG-66bis: compostage et fabrication de compost
    main:
      tables:
        - RG-66bis
        - RA-45
  - label: usine d'incinération
    synonyms: [incinérateur]
    classes: [waste-handling, furnace-gases]
    links:
      RG-30: conduite de four
      RG-66bis: filières de traitement des déchets
  - label: balayeur
    synonyms: [balayeuse, agent de propreté urbaine, street sweeper]
    classes: [upper-limb-movements, waste-handling]
  - label: dépollution des sols
    synonyms: [traitement des déchets dangereux]
    classes: [cleaning-solvents, lead-handling, loads-waste]
    links:
      RG-102: dépollution, de collecte et de gestion des déchets de pesticides
  - label: égoutier
    synonyms: [égoutière, égout, assainissement, agent d'assainissement, sewer worker]
    classes: [wastewater, rodents, upper-limb-movements, kneeling]
    links:
      RG-7: travaux effectués dans les égouts
      RG-66bis: piscines, égouts
    main:
      tables:
        - RG-7
        - RG-19
        - RG-45
        - RA-5
        - RA-33
  - label: vidangeur
    synonyms: [hydrocureur, vidange de fosses, curage de canalisations]
    classes: [wastewater, upper-limb-movements]
    links:
      RG-7: travaux effectués dans les égouts
      RG-19: [entretien et vidange des fosses, travaux effectués dans les égouts]
      RA-5: [entretien et vidange des fosses, travaux effectués dans les égouts]
  - label: station d'épuration
    synonyms: [agent de station d'épuration, traitement des eaux usées]
    classes: [rodents]
    links:
      RG-19: stations d'épuration
      RG-45: stations d'épuration
      RG-66bis: milieux contaminés par des micro-organismes aéroportés
      RA-5: bassins de réserve et de lagunage
      RA-33: travaux exposant au contact d'eaux usées
  - label: dératiseur
    synonyms:
      [
        dératiseuse,
        dératisation,
        technicien antinuisibles,
        applicateur 3D,
        rat catcher,
        pest controller,
      ]
    classes: [rodents, pesticide-use, insecticide-use]
    links:
      RG-19: travaux de dératisation
      RG-26: agent de désinsectisation et de dératisation
      RA-5: travaux de dératisation
      RA-23: agent insecticide, rodenticide
    main:
      tables:
        - RG-19
        - RG-96
        - RG-102
        - RA-5
        - RA-56
        - RA-61
  - label: désinsectiseur
    synonyms: [désinsectisation, démoustication]
    classes: [pesticide-use, insecticide-use, allergenic-products]
    links:
      RG-26: agent de désinsectisation
      RG-65: insecticides organochlorés
      RA-23: utilisation comme agent insecticide
    main:
      tables:
        - RG-34
        - RG-102
        - RA-11
        - RA-58
        - RA-59
        - RA-61
  - label: coiffeur
    synonyms:
      [
        coiffeuse,
        coiffure,
        salon de coiffure,
        barbier,
        shampouineuse,
        hairdresser,
        décoloration des cheveux,
      ]
    classes: [upper-limb-movements, latex-gloves]
    links:
      RG-15: manipulation des amines aromatiques
      RG-15bis: matières colorantes
      RG-43: emploi et manipulation de l'aldéhyde formique
      RG-49: éthanolamines ou de produits en contenant
      RG-49bis: éthanolamines ou de produits en contenant
      RG-65: [persulfates alcalins, thioglycolate d'ammonium]
      RG-66: persulfates alcalins
      RA-44: manipulation ou emploi habituels, dans l'activité professionnelle, de tous produits
      RA-45: manipulation ou emploi habituels, dans l'exercice de la profession, de tous produits
    main:
      label: produits et gestes de la coiffure
      tables:
        - RG-15bis
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: esthéticienne
    synonyms: [esthéticien, institut de beauté, esthétique, beautician]
    classes:
      [
        upper-limb-movements,
        acrylate-products,
        cyanoacrylate-adhesives,
        latex-gloves,
        cleaning-solvents,
      ]
    links:
      RG-65: [colophane et ses dérivés, acrylates et méthacrylates]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: prothésiste ongulaire
    synonyms: [onglerie, manucure, styliste ongulaire, pose de faux ongles, nail technician]
    classes:
      [
        methyl-methacrylate,
        cyanoacrylate-adhesives,
        cleaning-solvents,
        hand-movements,
        elbow-pressure,
      ]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RG-82
        - RA-39
        - RA-44
        - RA-45
  - label: tatoueur
    synonyms: [tatoueuse, tattoo artist]
    classes: [hand-movements, latex-gloves, disinfectants]
  - label: fleuriste
    synonyms: [jardinerie, florist]
    classes: [plant-allergens, repeated-gripping, treated-crops]
    links:
      RG-66: [manipulation de gypsophile, pollens et spores]
    main:
      tables:
        - RG-57
        - RG-65
        - RG-66
        - RA-39
        - RA-44
        - RA-45
  - label: caissier
    synonyms: [caissière, hôtesse de caisse, hôte de caisse, travail en caisse, péagiste, cashier]
    classes: [upper-limb-movements]
  - label: employé de libre-service
    synonyms:
      [
        employée de libre-service,
        ELS,
        mise en rayon,
        employé de rayon,
        chef de rayon,
        employé commercial,
        shelf stacker,
      ]
    classes: [upper-limb-movements, kneeling, loads-storage]
  - label: grande distribution
    synonyms: [supermarché, hypermarché, grande surface, commerce de détail, supermarket]
    classes: [upper-limb-movements, kneeling, loads-storage, forklift-driving]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: vendeur
    synonyms:
      [
        vendeuse,
        employé de magasin,
        commerçant,
        commerçante,
        épicier,
        primeur,
        libraire,
        shop assistant,
        épicerie,
        vendeur en prêt-à-porter,
        conseiller de vente,
        conseillère de vente,
        quincaillier,
        brocanteur,
        marchandiseur,
      ]
    classes: [upper-limb-movements, loads-storage]
  - label: pompiste
    synonyms: [station-service, distribution de carburant]
    classes: [petrol-handling, engine-exhaust]
  - label: secrétaire
    synonyms:
      [
        secrétariat,
        assistante de direction,
        assistante administrative,
        assistant administratif,
        assistante commerciale,
        assistant commercial,
        dactylo,
        secretary,
      ]
    classes: [hand-movements, elbow-pressure]
  - label: employé de bureau
    synonyms:
      [
        employée de bureau,
        travail de bureau,
        agent administratif,
        comptable,
        gestionnaire de paie,
        employé de banque,
        guichetier,
        guichetière,
        office worker,
        aide-comptable,
        juriste,
        agent d'assurance,
      ]
    classes: [hand-movements, elbow-pressure]
  - label: opérateur de saisie
    synonyms: [opératrice de saisie, saisie informatique, claviste, data entry clerk]
    classes: [hand-movements, elbow-pressure]
  - label: informaticien
    synonyms:
      [
        informaticienne,
        développeur,
        développeuse,
        graphiste,
        infographiste,
        dessinateur,
        dessinatrice,
      ]
    classes: [hand-movements, elbow-pressure]
  - label: téléconseiller
    synonyms:
      [
        téléconseillère,
        téléopérateur,
        téléopératrice,
        centre d'appels,
        standardiste,
        call centre,
        télévendeur,
        télévendeuse,
      ]
    classes: [hand-movements, elbow-pressure]
  - label: bibliothécaire
    synonyms: [archiviste, documentaliste, librarian]
    classes: [upper-limb-movements]
  - label: interprète en langue des signes
    classes: [upper-limb-movements]
  - label: pompier
    synonyms:
      [sapeur-pompier, pompière, soldat du feu, SDIS, lutte contre les incendies, firefighter]
    classes: [emergency-services, loads-stretchers, furnace-gases]
    links:
      RG-16bis: lutte contre les incendies
      RG-19: de secours et de sauvetage en milieu aquatique naturel
      RG-30: lutte contre les incendies
      RG-43bis: travaux d'extinction d'incendies
      RG-100: transport et d'accompagnement des malades
    main:
      tables:
        - RG-16bis
        - RG-30
        - RG-43bis
        - RG-45
        - RG-98
  - label: secouriste
    synonyms: [sauveteur, sauveteuse, sécurité civile, rescuer]
    classes: [emergency-services, loads-stretchers]
    links:
      RG-19: de secours et de sauvetage en milieu aquatique naturel
      RG-30: sauvetage et déblaiement lors des effondrements de constructions
      RG-100: transport et d'accompagnement des malades
  - label: policier
    synonyms: [policière, police, gendarme, gardien de la paix, police officer]
    classes: [emergency-services, noise-explosives]
    main:
      tables:
        - RG-45
  - label: surveillant pénitentiaire
    synonyms: [surveillante pénitentiaire, gardien de prison, prison, prison officer]
    classes: [emergency-services]
  - label: militaire
    synonyms: [soldat, armée, artilleur, démineur, artificier]
    classes: [noise-explosives]
  - label: moniteur de tir
    synonyms: [stand de tir, armurier]
    classes: [noise-explosives, lead-handling]
  - label: gardien de parking
    synonyms: [parking souterrain]
    classes: [engine-exhaust]
  - label: maître-nageur
    synonyms: [maître-nageuse, piscine, MNS, surveillant de baignade, lifeguard]
    classes: [swimming-pools]
    links:
      RG-19: surveillance des parcs aquatiques
      RA-5: surveillance des parcs aquatiques
    main:
      tables:
        - RG-46
        - RG-66
        - RA-15
        - RA-45
  - label: pisciniste
    synonyms: [agent de piscine, entretien de piscines, piscinier]
    classes: [swimming-pools, cleaning-products]
    links:
      RG-40: [travaux d'entretien des piscines et aquarium, travaux en milieu aquatique]
    main:
      tables:
        - RG-40
        - RG-46
        - RG-65
        - RG-66
        - RA-15
        - RA-16
        - RA-44
        - RA-45
  - label: aquariologiste
    synonyms: [aquariophilie, entretien d'aquariums]
    links:
      RG-40: travaux d'entretien des piscines et aquarium
      RA-16: travaux en milieu aquatique
  - label: moniteur de canoë-kayak
    synonyms: [moniteur de canyoning, moniteur de rafting, base nautique]
    classes: [aquatic-environments]
    links:
      RG-19: encadrement d'activité en milieu aquatique naturel
  - label: scaphandrier
    synonyms: [plongeur, plongeuse, moniteur de plongée, diver]
    classes: [aquatic-environments]
    links:
      RG-19: activités nautiques, halieutiques, subaquatiques
      RG-29: [travaux effectués par les scaphandriers, travaux effectués par les plongeurs]
    main:
      tables:
        - RG-29
  - label: sportif
    synonyms:
      [
        sportive,
        footballeur,
        rugbyman,
        basketteur,
        athlète,
        éducateur sportif,
        coach sportif,
        professeur de fitness,
      ]
    classes: [upper-limb-movements, knee-movements, tiptoe-posture]
    links:
      RG-46: activités sportives exercées à titre professionnel
    main:
      tables:
        - RG-57
        - RA-39
  - label: danseur
    synonyms: [danseuse, professeur de danse, dancer]
    classes: [knee-movements, tiptoe-posture]
  - label: musicien
    synonyms: [musicienne, pianiste, violoniste, guitariste, musician]
    classes: [upper-limb-movements]
  - label: technicien du son
    synonyms: [ingénieur du son, sonorisateur, acousticien, sound engineer]
    links:
      RG-42: essais ou de réparation des dispositifs d'émission sonore
  - label: machiniste de spectacle
    synonyms: [technicien de plateau, monteur de stands, éclairagiste]
    classes: [upper-limb-movements, climbing]
  - label: restaurateur de tableaux
    synonyms: [restauratrice de tableaux, artiste peintre]
    classes: [solvent-coatings, lead-handling, upper-limb-movements]
    links:
      RG-65: essence de térébenthine
