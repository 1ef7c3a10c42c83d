# Transport and logistics.

entries:
  - label: chauffeur routier
    synonyms:
      [
        conductrice routière,
        conducteur routier,
        chauffeur poids lourd,
        routier,
        camionneur,
        chauffeur PL,
        chauffeur SPL,
        transport routier,
        lorry driver,
        truck driver,
        chauffeur,
        conducteur de poids lourd,
        chauffeur de camion,
        chauffeur de benne,
        grumier,
        transport de marchandises,
      ]
    classes: [truck-driving, loads-freight, upper-limb-movements]
    main:
      tables:
        - RG-97
        - RG-98
        - RA-57
        - RA-57bis
  - label: chauffeur-livreur
    synonyms: [livreur, livreuse, conducteur-livreur, livraison, messagerie, delivery driver]
    classes: [loads-delivery, truck-driving, upper-limb-movements]
    main:
      tables:
        - RG-97
        - RG-98
        - RA-57
        - RA-57bis
  - label: chauffeur-citernier
    synonyms: [citernier, transport de carburant]
    classes: [truck-driving, petrol-handling, upper-limb-movements]
    links:
      RG-99: transport de gaz de pétrole liquéfié
    main:
      tables:
        - RG-4
        - RG-97
        - RA-19
        - RA-57
  - label: conducteur de bus
    synonyms:
      [
        conductrice de bus,
        chauffeur de bus,
        chauffeur de car,
        conducteur de tramway,
        machiniste-receveur,
        bus driver,
        conducteur d'autocar,
        autocariste,
      ]
    classes: [upper-limb-movements]
  - label: chauffeur de taxi conventionné
    synonyms: [taxi conventionné, transport de malades assis]
    links:
      RG-100: transport et d'accompagnement des malades
  - label: coursier à vélo
    synonyms: [cycliste, bike courier]
    classes: [knee-movements, hand-movements]
  - label: facteur
    synonyms: [factrice, postier, postière, tri postal, distribution du courrier, postal worker]
    classes: [upper-limb-movements, loads-delivery]
  - label: cariste
    synonyms: [conducteur de chariot élévateur, magasinier-cariste, forklift driver]
    classes: [forklift-driving, loads-storage, upper-limb-movements]
    main:
      tables:
        - RG-97
        - RG-98
        - RA-57
        - RA-57bis
  - label: magasinier
    synonyms: [magasinière, gestionnaire de stock, réceptionnaire, storekeeper]
    classes: [loads-storage, forklift-driving, upper-limb-movements]
  - label: manutentionnaire
    synonyms: [agent de manutention, agent de quai, material handler]
    classes: [loads-storage, loads-freight, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: préparateur de commandes
    synonyms: [préparatrice de commandes, préparation de commandes, picking, order picker]
    classes: [loads-storage, forklift-driving, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
        - RA-57bis
  - label: logistique
    synonyms: [entrepôt, agent logistique, plateforme logistique, warehouse, logisticien]
    classes: [loads-storage, loads-freight, forklift-driving, upper-limb-movements]
  - label: déménageur
    synonyms: [déménageuse, déménagement, garde-meubles, removal worker]
    classes: [upper-limb-movements, climbing, kneeling, truck-driving]
    links:
      RG-98: dans le déménagement, les garde-meubles
    main:
      tables:
        - RG-57
        - RG-98
        - RA-39
  - label: docker
    synonyms: [manutention portuaire, ouvrier portuaire, dockworker]
    classes:
      [loads-freight, boats-and-ports, forklift-driving, crane-operation, upper-limb-movements]
    links:
      RG-18: chargement, déchargement ou transport de marchandises
      RG-30: travaux exposant à l'inhalation de poussières d'amiante
      RG-30bis: utilisation d'amiante en vrac
      RG-30ter: utilisation d'amiante en vrac
      RA-4: chargement, déchargement ou transport de marchandises
    main:
      tables:
        - RG-30
        - RG-57
        - RG-97
        - RG-98
  - label: pontier
    synonyms: [pontière, pont roulant, portiqueur, conducteur de portique]
    classes: [crane-operation]
  - label: marinier
    synonyms: [marinière, batelier, batelière, péniche, transport fluvial]
    classes: [boats-and-ports, noise-engines, loads-freight]
  - label: marin
    synonyms: [matelot, marine marchande, sailor, lamaneur, bosco]
    classes:
      [boats-and-ports, noise-engines, loads-freight, asbestos-maintenance, upper-limb-movements]
  - label: bagagiste
    synonyms: [agent de piste, aéroport, assistant de piste, baggage handler]
    classes: [noise-aircraft, loads-freight, upper-limb-movements, kneeling]
  - label: avitailleur
    synonyms: [avitaillement d'avions]
    classes: [noise-aircraft, petrol-handling, truck-driving]
  - label: pilote d'avion
    synonyms: [pilote de ligne, pilote d'hélicoptère, aviateur, mécanicien navigant, pilot]
    classes: [flight-duty, noise-aircraft]
    main:
      tables:
        - RG-83
  - label: hôtesse de l'air
    synonyms: [steward, personnel navigant, PNC, flight attendant]
    classes: [flight-duty, noise-aircraft, raised-arms]
    main:
      tables:
        - RG-83
  - label: conducteur de train
    synonyms: [conductrice de train, conducteur de locomotive, train driver]
    classes: [noise-engines]
  - label: dépanneur-remorqueur
    synonyms: [dépanneur automobile]
    classes: [truck-driving, lubricants, upper-limb-movements, kneeling]
    main:
      tables:
        - RG-57
        - RG-97
        - RA-39
        - RA-57
