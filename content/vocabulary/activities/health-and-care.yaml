# Health, laboratories, social care and funeral services.

entries:
  - label: soignant
    synonyms:
      [
        soignante,
        personnel soignant,
        professionnel de santé,
        paramédical,
        healthcare worker,
        personnel de santé,
        professionnelle de santé,
      ]
    classes:
      [
        care-staff,
        residential-care-staff,
        infectious-patient-care,
        loads-patients,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        chlorpromazine-treatment,
      ]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-95
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-44
        - RA-60
        - RG-40
        - RG-65
        - RG-66
        - RA-45
  - label: hôpital
    synonyms: [hôpitaux, CHU, centre hospitalier, hospital]
    classes:
      [
        care-staff,
        infectious-patient-care,
        loads-patients,
        loads-stretchers,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        chlorpromazine-treatment,
        medical-radiation,
        formaldehyde-disinfection,
      ]
    links:
      RG-89: salles d'opération et d'accouchement
    main:
      tables:
        - RG-40
        - RG-45
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-33
        - RA-39
  - label: clinique
    classes:
      [
        care-staff,
        infectious-patient-care,
        loads-patients,
        loads-stretchers,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        chlorpromazine-treatment,
        medical-radiation,
        formaldehyde-disinfection,
      ]
    links:
      RG-89: salles d'opération et d'accouchement
    main:
      tables:
        - RG-40
        - RG-45
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-33
        - RA-39
  - label: établissement de santé
    synonyms: [milieu hospitalier, personnel hospitalier]
    classes:
      [
        care-staff,
        infectious-patient-care,
        loads-patients,
        loads-stretchers,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        chlorpromazine-treatment,
        medical-radiation,
        formaldehyde-disinfection,
      ]
    links:
      RG-89: salles d'opération et d'accouchement
    main:
      tables:
        - RG-40
        - RG-45
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-33
        - RA-39
  - label: Ehpad
    synonyms: [maison de retraite, gériatrie, USLD, MARPA, nursing home]
    classes: [loads-patients, upper-limb-movements, latex-gloves, disinfectants]
    links:
      RG-40: personnel de soins et assimilé
      RG-45:
        ["actes de soins, d'hygiène, d'entretien", "de soins, d'hospitalisation, d'hébergement"]
      RG-76: hébergement pour personnes âgées dépendantes
      RG-80: personnel de soins et assimilé
      RG-100: hébergement pour personnes âgées dépendantes
      RA-33: travaux exposant aux produits biologiques d'origine humaine
      RA-60: hébergement et de services pour personnes âgées dépendantes
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-60
  - label: hospitalisation à domicile
    synonyms: [HAD]
    classes: [care-staff, loads-patients, upper-limb-movements, latex-gloves, disinfectants]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-33
        - RA-39
  - label: soins à domicile
    synonyms: [SSIAD]
    classes:
      [
        outpatient-care-staff,
        loads-patients,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        home-care-services,
      ]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-60
  - label: infirmier libéral
    synonyms: [infirmière libérale, infirmier à domicile, infirmière à domicile]
    classes:
      [
        outpatient-care-staff,
        loads-patients,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        home-care-services,
      ]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-60
  - label: infirmier
    synonyms:
      [
        infirmière,
        IDE,
        infirmier diplômé d'État,
        nurse,
        infirmier en pratique avancée,
        infirmier hygiéniste,
        étudiant infirmier,
        élève infirmier,
        infirmière hygiéniste,
      ]
    classes:
      [
        care-staff,
        residential-care-staff,
        infectious-patient-care,
        loads-patients,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
        antibiotics,
        chlorpromazine-treatment,
      ]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-95
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-44
        - RA-60
        - RG-40
        - RG-65
        - RG-66
        - RA-45
  - label: aide-soignant
    synonyms:
      [
        aide-soignante,
        care assistant,
        nursing assistant,
        auxiliaire de soins,
        agent de soins,
        assistant de soins en gérontologie,
      ]
    classes:
      [
        care-staff,
        residential-care-staff,
        loads-patients,
        upper-limb-movements,
        latex-gloves,
        disinfectants,
      ]
    links:
      RG-54: contact de malades atteints de poliomyélite
      RG-55: élimination des selles contaminantes
      RA-38: contact de malades atteints de poliomyélite
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-95
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-44
        - RA-60
        - RG-65
        - RG-66
        - RA-45
  - label: agent de service hospitalier
    synonyms: [ASH, agente de service hospitalier, ASHQ, hospital cleaner, fille de salle]
    classes:
      [
        care-service-staff,
        hospital-linen,
        upper-limb-movements,
        kneeling,
        cleaning-products,
        disinfectants,
        latex-gloves,
      ]
    links:
      RG-55: élimination des selles contaminantes
    main:
      tables:
        - RG-45
        - RG-57
        - RG-65
        - RG-66
        - RG-76
        - RG-100
        - RA-33
        - RA-39
        - RA-44
        - RA-45
        - RA-60
        - RG-95
  - label: agent de bionettoyage
    synonyms: [bionettoyage, agent hospitalier, agent de service intérieur]
    classes:
      [
        care-service-staff,
        hospital-linen,
        upper-limb-movements,
        kneeling,
        cleaning-products,
        disinfectants,
        latex-gloves,
      ]
    links:
      RG-55: élimination des selles contaminantes
    main:
      tables:
        - RG-45
        - RG-57
        - RG-65
        - RG-66
        - RG-76
        - RG-100
        - RA-33
        - RA-39
        - RA-44
        - RA-45
        - RA-60
        - RG-95
  - label: brancardier
    synonyms: [brancardière, brancardage, hospital porter]
    classes: [care-staff, loads-stretchers, upper-limb-movements]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-33
        - RA-39
  - label: ambulancier
    synonyms:
      [
        ambulancière,
        ambulance,
        auxiliaire ambulancier,
        transport sanitaire,
        chauffeur VSL,
        paramedic,
        chauffeuse VSL,
      ]
    classes:
      [emergency-services, loads-stretchers, upper-limb-movements, disinfectants, latex-gloves]
    links:
      RG-40: personnel de soins et assimilé
      RG-76: personnel de soins et assimilé
      RG-100: transport et d'accompagnement des malades
      RA-33: travaux exposant aux produits biologiques d'origine humaine
    main:
      tables:
        - RG-45
        - RG-57
        - RG-98
        - RG-100
        - RA-33
        - RA-39
  - label: médecin
    synonyms:
      [
        docteur,
        praticien hospitalier,
        interne en médecine,
        physician,
        doctor,
        médecin coordonnateur,
        étudiant en médecine,
        praticienne hospitalière,
      ]
    classes: [care-staff, residential-care-staff, infectious-patient-care, latex-gloves]
    main:
      tables:
        - RG-40
        - RG-45
        - RG-76
        - RG-100
        - RA-33
        - RA-60
  - label: médecin spécialiste
    synonyms:
      [
        pédiatre,
        pneumologue,
        infectiologue,
        gériatre,
        gynécologue,
        dermatologue,
        psychiatre,
        oncologue,
        néphrologue,
        rhumatologue,
        gastro-entérologue,
        hématologue,
        allergologue,
        angiologue,
        phlébologue,
        endocrinologue,
        gérontologue,
        cardiologue,
        neurologue,
        oto-rhino-laryngologiste,
        pédopsychiatre,
        addictologue,
      ]
    classes: [care-staff, residential-care-staff, infectious-patient-care, latex-gloves]
    main:
      tables:
        - RG-40
        - RG-45
        - RG-76
        - RG-100
        - RA-33
        - RA-60
  - label: urgentiste
    synonyms: [urgences, SAMU, SMUR, réanimation, réanimateur]
    classes: [care-staff, loads-patients, latex-gloves, disinfectants]
    main:
      tables:
        - RG-40
        - RG-45
        - RG-76
        - RG-100
        - RA-33
  - label: chirurgien
    synonyms: [chirurgienne, surgeon, neurochirurgien, orthopédiste, urologue, neurochirurgienne]
    classes: [care-staff, latex-gloves, disinfectants, medical-radiation, hand-movements]
    links:
      RG-82: chirurgie orthopédique
      RG-89: salles d'opération
    main:
      tables:
        - RG-6
        - RG-45
        - RG-76
        - RG-95
        - RG-100
        - RA-20
        - RA-33
        - RA-44
  - label: bloc opératoire
    synonyms:
      [
        IBODE,
        infirmier de bloc,
        infirmière de bloc,
        instrumentiste,
        operating theatre,
        aide opératoire,
        panseur,
        panseuse,
      ]
    classes:
      [
        care-staff,
        latex-gloves,
        disinfectants,
        medical-radiation,
        loads-patients,
        upper-limb-movements,
      ]
    links:
      RG-82: chirurgie orthopédique
      RG-89: salles d'opération
    main:
      tables:
        - RG-6
        - RG-45
        - RG-57
        - RG-76
        - RG-89
        - RG-95
        - RA-20
        - RA-33
        - RA-39
        - RA-44
  - label: chirurgie
    synonyms: [service de chirurgie]
    classes:
      [
        care-staff,
        latex-gloves,
        disinfectants,
        medical-radiation,
        loads-patients,
        upper-limb-movements,
      ]
    links:
      RG-82: chirurgie orthopédique
      RG-89: salles d'opération
    main:
      tables:
        - RG-6
        - RG-45
        - RG-57
        - RG-76
        - RG-89
        - RG-95
        - RA-20
        - RA-33
        - RA-39
        - RA-44
  - label: anesthésiste
    synonyms: [IADE, infirmier anesthésiste, infirmière anesthésiste, anaesthetist]
    classes: [care-staff, latex-gloves, disinfectants]
    links:
      RG-89: activités exposant à l'halothane
    main:
      tables:
        - RG-45
        - RG-76
        - RG-89
        - RG-95
        - RG-100
        - RA-33
        - RA-44
  - label: sage-femme
    synonyms: [maternité, maïeuticien, obstétricien, midwife, maïeuticienne, obstétricienne]
    classes: [care-staff, latex-gloves, disinfectants, loads-patients, upper-limb-movements]
    links:
      RG-89: salles d'opération et d'accouchement
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-95
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-44
  - label: psychiatrie
    synonyms: [infirmier psychiatrique, infirmière psychiatrique]
    classes: [care-staff, chlorpromazine-treatment, loads-patients]
    main:
      tables:
        - RG-38
        - RG-45
        - RG-76
        - RG-100
        - RA-33
  - label: dialyse
    synonyms: [hémodialyse]
    classes: [care-staff, latex-gloves, disinfectants, formaldehyde-disinfection, loads-patients]
    main:
      tables:
        - RG-45
        - RG-76
        - RG-100
        - RA-33
  - label: endoscopie
    synonyms: [désinfection des endoscopes]
    classes: [care-staff, latex-gloves, allergenic-products]
    links:
      RG-65: glutaraldéhyde
      RG-66: glutaraldéhyde
    main:
      tables:
        - RG-45
        - RG-65
        - RG-66
        - RG-76
        - RA-33
        - RA-44
        - RA-45
  - label: agent de stérilisation
    synonyms: [stérilisation, agente de stérilisation]
    classes:
      [
        care-service-staff,
        hospital-linen,
        disinfectants,
        latex-gloves,
        formaldehyde-disinfection,
        upper-limb-movements,
      ]
    links:
      RG-63: emploi des enzymes
      RG-66:
        [
          "oxyde d'éthylène, notamment lors de la stérilisation",
          travaux de désinfection et de stérilisation,
        ]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-65
        - RG-66
        - RG-76
        - RA-33
        - RA-39
        - RA-44
        - RA-45
  - label: kinésithérapeute
    synonyms:
      [
        kiné,
        masseur-kinésithérapeute,
        masseuse-kinésithérapeute,
        kinésithérapie,
        physiotherapist,
        physiothérapeute,
        rééducateur,
        aide-kinésithérapeute,
        rééducatrice,
      ]
    classes: [allied-health-staff, loads-patients, upper-limb-movements]
    links:
      RG-45: actes de soins
      RG-46: les établissements de rééducation
    main:
      tables:
        - RG-57
        - RG-76
        - RG-98
        - RG-100
        - RA-39
        - RA-60
  - label: ergothérapeute
    synonyms:
      [
        psychomotricien,
        psychomotricienne,
        occupational therapist,
        psychorééducateur,
        psychorééducatrice,
      ]
    classes: [allied-health-staff, loads-patients]
  - label: orthophoniste
    synonyms:
      [
        diététicien,
        diététicienne,
        psychologue hospitalier,
        cadre de santé,
        logopède,
        nutritionniste,
        psychologue clinicien,
        neuropsychologue,
      ]
    classes: [allied-health-staff]
  - label: ostéopathe
    synonyms:
      [
        chiropracteur,
        masseur,
        masseuse,
        massage,
        osteopath,
        étiopathe,
        chiropraticien,
        réflexologue,
        masseur bien-être,
        praticien shiatsu,
        chiropractrice,
        chiropraticienne,
        praticienne shiatsu,
      ]
    classes: [upper-limb-movements]
  - label: pédicure-podologue
    synonyms: [podologue, podiatrist]
    classes:
      [outpatient-care-staff, latex-gloves, disinfectants, methyl-methacrylate, repeated-gripping]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-65
        - RA-33
        - RA-39
        - RA-44
  - label: ophtalmologiste
    synonyms: [orthoptiste, ophtalmologue, ophtalmologie]
    links:
      RG-40: personnel de soins et assimilé
      RG-76: personnel de soins et assimilé
      RG-80: personnel de soins et assimilé
      RG-100: personnel de soins et assimilé
    main:
      tables:
        - RG-80
  - label: opticien
    synonyms: [opticienne, lunetier, optician, optométriste, monteur en lunetterie, lunetière]
    classes: [hand-movements]
  - label: audioprothésiste
    synonyms: [oculariste, épithésiste]
    classes: [methyl-methacrylate]
  - label: orthoprothésiste
    synonyms: [podo-orthésiste, orthésiste, prothésiste-orthopédiste]
    classes:
      [
        methyl-methacrylate,
        epoxy-resins,
        polyurethane-foams,
        solvent-coatings,
        hexane-adhesives,
        sanders,
        repeated-gripping,
      ]
    main:
      tables:
        - RG-57
        - RG-62
        - RG-82
        - RA-39
        - RA-43
  - label: dentiste
    synonyms:
      [
        chirurgien-dentiste,
        cabinet dentaire,
        orthodontiste,
        stomatologue,
        dentist,
        odontologiste,
        odontologue,
      ]
    classes:
      [
        outpatient-care-staff,
        latex-gloves,
        disinfectants,
        methyl-methacrylate,
        upper-limb-movements,
      ]
    links:
      RG-2: manipulation du mercure, de ses amalgames
      RG-6: cabinets dentaires
      RA-12: manipulation du mercure, de ses amalgames
      RA-20: travaux effectués dans les services médicaux
    main:
      tables:
        - RG-6
        - RG-45
        - RG-57
        - RG-65
        - RG-82
        - RG-95
        - RA-20
        - RA-33
        - RA-39
        - RA-44
  - label: assistante dentaire
    synonyms: [assistant dentaire, aide dentaire, dental assistant]
    classes:
      [outpatient-care-staff, latex-gloves, disinfectants, methyl-methacrylate, hand-movements]
    links:
      RG-2: manipulation du mercure, de ses amalgames
      RG-6: cabinets dentaires
      RA-12: manipulation du mercure, de ses amalgames
    main:
      tables:
        - RG-45
        - RG-57
        - RG-65
        - RG-66
        - RG-82
        - RG-95
        - RA-33
        - RA-39
        - RA-44
        - RA-45
  - label: prothésiste dentaire
    synonyms: [laboratoire dentaire, dental technician]
    classes:
      [methyl-methacrylate, cobalt-handling, beryllium-alloys, hand-movements, elbow-pressure]
    links:
      RG-25: confection de prothèses dentaires
      RG-69: travaux de meulage et de polissage
      RG-70bis: transformations des super-alliages à base cobalt
    main:
      tables:
        - RG-25
        - RG-33
        - RG-57
        - RG-65
        - RG-70
        - RG-82
        - RA-39
        - RA-44
  - label: manipulateur radio
    synonyms:
      [
        manipulatrice radio,
        manipulateur en radiologie,
        manipulatrice en radiologie,
        manipulateur en électroradiologie,
        manip radio,
        MERM,
        radiographer,
      ]
    classes: [medical-radiation, care-staff, loads-patients, upper-limb-movements]
    main:
      tables:
        - RG-6
        - RG-57
        - RG-98
        - RA-20
        - RA-39
  - label: radiologue
    synonyms:
      [
        radiologie,
        imagerie médicale,
        radiothérapie,
        médecine nucléaire,
        cardiologue interventionnel,
        radiologist,
        radiothérapeute,
        dosimétriste,
        physicien médical,
        physicienne médicale,
      ]
    classes: [medical-radiation, care-staff]
    main:
      tables:
        - RG-6
        - RA-20
  - label: pharmacien
    synonyms:
      [
        pharmacienne,
        pharmacie,
        préparateur en pharmacie,
        préparatrice en pharmacie,
        officine,
        pharmacist,
      ]
    classes: [antibiotics]
    links:
      RG-66: de médicaments et de leurs précurseurs
      RG-100: pharmacies d'officine
    main:
      tables:
        - RG-41
        - RG-66
        - RG-100
        - RA-45
  - label: technicien de laboratoire
    synonyms:
      [
        technicienne de laboratoire,
        laborantin,
        laborantine,
        laboratory technician,
        aide de laboratoire,
        aide-laborantin,
        agent de laboratoire,
        technicien de labo,
        aide-laborantine,
        technicienne de labo,
      ]
    classes:
      [
        medical-laboratory,
        microbiology-laboratory,
        laboratory-solvents,
        formaldehyde-fixation,
        latex-gloves,
        hand-movements,
      ]
    links:
      RG-4: réactif de laboratoire
      RG-96: le personnel de laboratoire
      RA-19: réactif de laboratoire
      RA-28bis: travaux dans les laboratoires
    main:
      tables:
        - RG-40
        - RG-43
        - RG-45
        - RG-57
        - RG-76
        - RG-84
        - RA-28
        - RA-33
        - RA-39
        - RA-48
  - label: laboratoire d'analyses médicales
    synonyms: [biologiste médical, biologie médicale]
    classes: [medical-laboratory, microbiology-laboratory, latex-gloves]
    main:
      tables:
        - RG-40
        - RG-45
        - RG-55
        - RG-76
        - RG-100
        - RA-33
  - label: microbiologiste
    synonyms: [bactériologiste, virologue, parasitologue, microbiologie]
    classes: [medical-laboratory, microbiology-laboratory]
    links:
      RG-56: laboratoire de diagnostic de la rage
      RG-96: le personnel de laboratoire
    main:
      tables:
        - RG-19
        - RG-40
        - RG-45
        - RG-55
        - RG-76
        - RA-33
  - label: préleveur
    synonyms: [préleveuse, prise de sang, transfusion sanguine, phlebotomist]
    classes: [medical-laboratory, latex-gloves]
    main:
      tables:
        - RG-45
        - RA-33
  - label: coursier de laboratoire
    synonyms: [transport de prélèvements, coursière de laboratoire]
    links:
      RG-55: transport avec manipulation de produits pathologiques
  - label: anatomopathologiste
    synonyms:
      [anapath, anatomie pathologique, histologie, cytotechnicien, pathologist, anatomopathologie]
    classes: [formaldehyde-fixation, medical-laboratory, laboratory-solvents]
    links:
      RG-4bis: emplois divers du benzène, du toluène et des xylènes
      RG-82: histologie osseuse
      RA-28bis: travaux dans les laboratoires
    main:
      tables:
        - RG-43
        - RG-43bis
        - RG-45
        - RA-28
        - RA-28bis
        - RA-33
  - label: chercheur en biologie
    synonyms:
      [
        laboratoire de recherche,
        chercheuse en biologie,
        biologie moléculaire,
        biologie cellulaire,
        génie génétique,
        généticien,
        généticienne,
      ]
    classes: [laboratory-solvents, formaldehyde-fixation, latex-gloves, enzymes, hand-movements]
    links:
      RG-6: recherches ou mesures sur les substances radioactives
      RG-85: laboratoires de génie génétique, de biologie cellulaire
      RA-20: dans les laboratoires
      RA-28bis: dans les laboratoires
      RG-4: réactif de laboratoire
      RA-19: réactif de laboratoire
    main:
      tables:
        - RG-6
        - RG-43
        - RG-84
        - RG-85
        - RA-20
        - RA-28
        - RA-48
  - label: secrétaire médicale
    synonyms:
      [secrétaire médical, assistante médicale, agent administratif hospitalier, medical secretary]
    classes: [hand-movements, elbow-pressure]
    links:
      RG-100: d'entretien, administratif ou de services sociaux
      RA-60: le personnel administratif
  - label: service de santé au travail
    synonyms: [médecin du travail, infirmier de santé au travail, infirmière du travail]
    links:
      RG-45: de cure, de prévention, d'hygiène
      RG-100: services de santé au travail
      RA-33: travaux exposant aux produits biologiques d'origine humaine
      RA-60: services de santé au travail
  - label: infirmière scolaire
    synonyms: [infirmier scolaire, médecin scolaire]
    links:
      RG-45: actes de soins
      RG-100: soins et de prévention auprès des élèves et étudiants
  - label: aide à domicile
    synonyms:
      [
        auxiliaire de vie,
        assistante de vie,
        ADVF,
        AVS,
        services à la personne,
        SAAD,
        home carer,
        assistant de vie,
        assistante de vie aux familles,
        aide à la personne,
        auxiliaire de vie sociale,
        assistant de vie dépendance,
        garde-malade,
        aide aux personnes âgées,
        intervenant à domicile,
        agent à domicile,
        accompagnant à domicile,
        technicien de l'intervention sociale et familiale,
        TISF,
        travailleuse familiale,
        ADMR,
        intervenante à domicile,
        technicienne de l'intervention sociale et familiale,
      ]
    classes:
      [
        home-care-services,
        loads-patients,
        upper-limb-movements,
        cleaning-products,
        latex-gloves,
        kneeling,
      ]
    links:
      RG-40: de service ou des services sociaux
      RG-45: actes de soins, d'hygiène, d'entretien
      RG-76: services sociaux
    main:
      tables:
        - RG-57
        - RG-98
        - RG-100
        - RA-39
        - RA-60
  - label: accompagnant éducatif et social
    synonyms: [aide médico-psychologique, AMP, accompagnante éducative et sociale]
    classes: [care-staff, residential-care-staff, childcare, loads-patients, upper-limb-movements]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-98
        - RG-100
        - RA-33
        - RA-39
        - RA-60
  - label: éducateur spécialisé
    synonyms:
      [
        éducatrice spécialisée,
        moniteur-éducateur,
        monitrice-éducatrice,
        moniteur d'atelier,
        éducateur technique,
      ]
    classes: [childcare]
    links:
      RG-100: structures d'hébergement pour enfants handicapés
      RA-60: hébergement pour adultes et enfants handicapés
      RG-76: services sociaux
  - label: établissement médico-social
    synonyms:
      [
        foyer d'accueil médicalisé,
        maison d'accueil spécialisée,
        institut médico-éducatif,
        IME,
        foyer de vie,
      ]
    classes: [childcare, loads-patients, upper-limb-movements]
    links:
      RG-100: foyers d'accueil médicalisés, maisons d'accueil spécialisé
      RA-60: hébergement pour adultes et enfants handicapés
  - label: assistante sociale
    synonyms:
      [
        assistant social,
        assistant de service social,
        travailleur social,
        social worker,
        conseiller en économie sociale et familiale,
        CESF,
      ]
    links:
      RG-40: services sociaux
      RG-76: services sociaux
      RG-100: services sociaux
  - label: auxiliaire de puériculture
    synonyms: [auxiliaire puéricultrice]
    classes: [care-staff, childcare, loads-patients, upper-limb-movements, kneeling, disinfectants]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-79
        - RG-98
        - RA-33
        - RA-39
        - RA-53
  - label: crèche
    synonyms:
      [
        petite enfance,
        garderie,
        halte-garderie,
        agent de crèche,
        éducatrice de jeunes enfants,
        éducateur de jeunes enfants,
        EJE,
        childcare,
        auxiliaire de crèche,
        auxiliaire petite enfance,
        animateur petite enfance,
        micro-crèche,
        multi-accueil,
        animatrice petite enfance,
      ]
    classes: [childcare, upper-limb-movements, kneeling, cleaning-products]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-79
        - RA-39
        - RA-53
  - label: assistante maternelle
    synonyms:
      [
        assistant maternel,
        nourrice,
        nounou,
        garde d'enfants,
        childminder,
        baby-sitter,
        auxiliaire parental,
        assistant maternel agréé,
        assmat,
        auxiliaire parentale,
        assistante maternelle agréée,
      ]
    classes: [upper-limb-movements, kneeling]
  - label: ATSEM
    synonyms:
      [agent des écoles maternelles, ASEM, agent territorial spécialisé des écoles maternelles]
    classes: [childcare, upper-limb-movements, kneeling, cleaning-products]
    main:
      tables:
        - RG-57
        - RG-79
        - RA-39
        - RA-53
  - label: agent thermal
    synonyms:
      [
        hydrothérapeute,
        station thermale,
        thermalisme,
        thalassothérapie,
        balnéothérapie,
        spa,
        doucheur,
        baigneur,
        hydrothérapie,
        hydrobalnéologue,
        doucheuse,
        baigneuse,
      ]
    classes: [swimming-pools, upper-limb-movements, disinfectants]
    main:
      tables:
        - RG-45
        - RG-46
        - RG-57
        - RA-15
        - RA-39
  - label: thanatopracteur
    synonyms: [thanatopractrice, thanatopraxie, embaumeur, embalmer, embaumeuse]
    classes: [mortuary-care, formaldehyde-fixation, loads-funerals, latex-gloves, disinfectants]
    main:
      tables:
        - RG-43
        - RG-43bis
        - RG-45
        - RG-98
        - RA-28
        - RA-33
  - label: agent de chambre mortuaire
    synonyms: [morgue, médecin légiste, autopsie]
    classes: [mortuary-care, formaldehyde-fixation, loads-funerals, latex-gloves]
    links:
      RG-40: personnel de soins et assimilé
      RG-76: personnel de soins et assimilé
    main:
      tables:
        - RG-40
        - RG-43
        - RG-45
        - RG-76
        - RA-28
        - RA-33
  - label: agent funéraire
    synonyms:
      [
        pompes funèbres,
        porteur funéraire,
        croque-mort,
        undertaker,
        agent de crématorium,
        agent de crémation,
        conducteur de corbillard,
        porteuse funéraire,
        conductrice de corbillard,
      ]
    classes: [mortuary-care, loads-funerals, raised-arms]
  - label: fossoyeur
    synonyms: [agent de cimetière, gravedigger, fossoyeuse]
    classes: [loads-funerals, digging-tools, upper-limb-movements]
  - label: puéricultrice
    synonyms: [puériculteur, pédiatrie, néonatologie]
    classes: [care-staff, childcare, upper-limb-movements, latex-gloves, disinfectants, antibiotics]
    main:
      tables:
        - RG-45
        - RG-57
        - RG-76
        - RG-95
        - RG-100
        - RA-33
        - RA-39
        - RA-44
  - label: médecin généraliste
    synonyms:
      [
        cabinet médical,
        maison de santé,
        centre de santé,
        general practitioner,
        omnipraticien,
        omnipraticienne,
      ]
    classes: [outpatient-care-staff, latex-gloves]
  - label: technicien biomédical
    synonyms: [ingénieur biomédical, maintenance biomédicale, ingénieure biomédicale]
    classes: [care-service-staff]
