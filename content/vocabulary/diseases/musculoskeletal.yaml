# Disorders of the tendons, peripheral nerves, spine, joints and bones.
classes:
  - id: musculoskeletal-disorders
    label: troubles musculo-squelettiques
    links:
      RG-57: Affections périarticulaires provoquées par certains gestes et postures de travail
      RG-69: Affections provoquées par les vibrations et chocs
      RG-79: Lésions chroniques du ménisque
      RG-97: Affections chroniques du rachis lombaire
      RG-98: Affections chroniques du rachis lombaire
      RA-29: Affections provoquées par les vibrations et chocs
      RA-39: Affections périarticulaires provoquées par certains gestes et postures de travail
      RA-53: Lésions chroniques du ménisque
      RA-57: Affections chroniques du rachis lombaire
      RA-57bis: Affections chroniques du rachis lombaire
  - id: tendinopathies
    label: atteintes des tendons
    links:
      RG-57: [tendinopathie, tendinite, ténosynovite]
      RA-39: [tendinopathie, épicondylite, épitrochléite, tendinite, ténosynovite]
  - id: rotator-cuff
    label: atteintes de la coiffe des rotateurs
    links: { RG-57: coiffe des rotateurs, RA-39: tendinopathie de la coiffe des rotateurs }
  - id: lumbar-disc-herniation
    label: sciatique ou cruralgie par hernie discale
    links:
      RG-97: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
      RG-98: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
      RA-57: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
      RA-57bis: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
  - id: low-back-conditions
    label: seulement avec sciatique ou cruralgie par hernie discale
    links:
      RG-97: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
      RG-98: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
      RA-57: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
      RA-57bis: [sciatique par hernie discale, radiculalgie crurale par hernie discale]
  - id: meniscus-lesions
    label: lésions chroniques du ménisque
    links:
      RG-79: Lésions chroniques à caractère dégénératif du ménisque
      RA-53: Lésions chroniques du ménisque
  - id: knee-cartilage-lesions
    label: seulement avec une lésion chronique du ménisque
    links:
      RG-79: ménisque isolées ou associées à des lésions du cartilage articulaire
  - id: carpal-osteonecrosis
    label: ostéonécroses du poignet
    links:
      RG-69: [ostéonécrose du semi-lunaire, ostéonécrose du scaphoïde carpien]
      RA-29: [ostéonécrose du semi-lunaire, ostéonécrose du scaphoïde carpien]
  - id: arthritis
    label: atteintes inflammatoires des articulations
    links:
      RG-19: [oligoarthrite régressive, arthrite chronique destructive]
      RG-24: [polyarthrite, arthrite séreuse ou suppurée]
      RG-40: ostéo-arthrite
      RG-45: polyarthrite
      RG-76: complications articulaires
      RG-88: polyarthrite
      RG-92: arthrites inflammatoires ou septiques
      RA-5bis: [oligoarthrite régressive, arthrite chronique destructive]
      RA-6: [polyarthrite, arthrites séreuses ou suppurées]
      RA-16: ostéoarthrite
      RA-22: polyarthrite
      RA-33: polyarthrite
      RA-51: polyarthrite
      RA-55: arthrites inflammatoires ou septiques

entries:
  - label: TMS
    synonyms:
      [
        trouble musculo-tendineux,
        lésions attribuables au travail répétitif,
        pathologie d'hypersollicitation,
        MSD,
        RSI,
        repetitive strain injury,
      ]
    classes: [musculoskeletal-disorders]
    main:
      label: TMS des membres liés aux gestes et postures
      tables: [RG-57, RA-39]
  - label: troubles musculo-squelettiques
    synonyms: [affection musculo-squelettique, musculoskeletal disorder]
    classes: [musculoskeletal-disorders]
    main:
      label: troubles musculo-squelettiques des membres liés aux gestes et postures
      tables: [RG-57, RA-39]
  - label: TMS du membre supérieur
    synonyms: [TMS-MS, troubles musculo-squelettiques du membre supérieur, upper limb disorder]
    links:
      RG-57: [Épaule, Coude, Poignet - Main et doigt]
      RG-69: Affections provoquées par les vibrations et chocs
      RA-29: Affections provoquées par les vibrations et chocs
      RA-39: [Épaule, Coude, Poignet - Main et doigt]
  - label: affection périarticulaire
    synonyms: [périarthrite, rhumatisme abarticulaire, periarticular disorder]
    links: { RG-57: Affections périarticulaires, RA-39: Affections périarticulaires }
  - label: tendinite
    synonyms:
      [
        inflammation du tendon,
        tendinitis,
        tendonitis,
        tendinite à répétition,
        tendinite récidivante,
      ]
    classes: [tendinopathies]
    main:
      label: tendinites liées aux gestes et postures
      tables: [RG-57, RA-39]
  - label: tendinopathie
    synonyms:
      [
        tendinose,
        tendon,
        lésion tendineuse,
        tendinopathy,
        tendon abîmé,
        tendon usé,
        tendinopathie fissuraire,
      ]
    classes: [tendinopathies]
    main:
      label: tendinopathies liées aux gestes et postures
      tables: [RG-57, RA-39]
  - label: coiffe des rotateurs
    synonyms:
      [
        sus-épineux,
        supra-épineux,
        sous-épineux,
        infra-épineux,
        sous-scapulaire,
        subscapulaire,
        syndrome de la coiffe des rotateurs,
        lésion de la coiffe des rotateurs,
        rotator cuff,
        supraspinatus,
        infraspinatus,
        muscle petit rond,
      ]
    classes: [rotator-cuff]
  - label: tendinite de l'épaule
    synonyms:
      [
        tendinopathie de l'épaule,
        tendinopathie de la coiffe des rotateurs,
        tendinite de la coiffe des rotateurs,
        tendinite du sus-épineux,
        tendinopathie du supra-épineux,
        shoulder tendinitis,
        rotator cuff tendinopathy,
      ]
    links:
      RG-57:
        [
          Tendinopathie aiguë non rompue non calcifiante,
          Tendinopathie chronique non rompue non calcifiante,
        ]
      RA-39: tendinopathie de la coiffe des rotateurs
  - label: rupture de la coiffe des rotateurs
    synonyms:
      [
        déchirure de la coiffe des rotateurs,
        rupture transfixiante,
        rupture du sus-épineux,
        rupture du supra-épineux,
        rupture du tendon de l'épaule,
        fissure du tendon de l'épaule,
        tendon de l'épaule déchiré,
        rotator cuff tear,
        coiffe rompue,
        coiffe déchirée,
        perforation de la coiffe,
        tendon de l'épaule rompu,
        tendon de l'épaule sectionné,
      ]
    links:
      RG-57: Rupture partielle ou transfixiante de la coiffe des rotateurs
      RA-39: tendinopathie de la coiffe des rotateurs
  - label: périarthrite scapulo-humérale
    synonyms: [PSH, PASH, périarthrite de l'épaule, scapulohumeral periarthritis]
    classes: [rotator-cuff]
  - label: conflit sous-acromial
    synonyms: [syndrome sous-acromial, shoulder impingement, acromioplastie]
    classes: [rotator-cuff]
  - label: mal à l'épaule
    synonyms:
      [
        douleur à l'épaule,
        épaule douloureuse,
        scapulalgie,
        omalgie,
        shoulder pain,
        épaule abîmée,
        épaule usée,
        difficulté à lever le bras,
      ]
    links: { RG-57: coiffe des rotateurs, RA-39: Épaule douloureuse simple }
  - label: capsulite
    synonyms:
      [
        épaule enraidie,
        capsulite rétractile,
        capsulite de l'épaule,
        épaule gelée,
        épaule bloquée,
        raideur de l'épaule,
        frozen shoulder,
        adhesive capsulitis,
      ]
    links: { RA-39: Épaule enraidie succédant à une épaule douloureuse simple rebelle }
  - label: enthésopathie
    synonyms: [enthésite, tendinopathie d'insertion, enthesopathy]
    links:
      RG-57: [enthésopathie de la coiffe des rotateurs, Tendinopathie d'insertion]
      RA-39: [Épicondylite, Épitrochléite]
  - label: épicondylite
    synonyms:
      [
        tennis elbow,
        épicondylalgie,
        épicondylite latérale,
        épicondylite externe,
        tendinopathie des épicondyliens,
        lateral epicondylitis,
        épicondyle,
      ]
    links: { RG-57: Tendinopathie d'insertion des muscles épicondyliens, RA-39: Épicondylite }
  - label: épitrochléite
    synonyms:
      [
        golf elbow,
        coude du golfeur,
        épitrochléalgie,
        épicondylite médiale,
        épicondylite interne,
        golfer's elbow,
        medial epicondylitis,
        épitrochlée,
      ]
    links: { RG-57: Tendinopathie d'insertion des muscles épitrochléens, RA-39: Épitrochléite }
  - label: tendinite du coude
    synonyms: [tendinopathie du coude, elbow tendinitis]
    links:
      RG-57:
        [
          Tendinopathie d'insertion des muscles épicondyliens,
          Tendinopathie d'insertion des muscles épitrochléens,
        ]
      RA-39: [Épicondylite, Épitrochléite]
  - label: syndrome du tunnel radial
    synonyms: [compression du nerf radial, syndrome de l'arcade de Frohse, radial tunnel syndrome]
    links: { RG-57: associée ou non à un syndrome du tunnel radial }
  - label: hygroma
    synonyms: [bursite, bursopathie, inflammation des bourses séreuses, bursitis]
    links: { RG-57: hygroma, RA-39: [hygromas, hygroma] }
  - label: bursite olécranienne
    synonyms: [olecranon bursitis, coude gonflé, épanchement du coude, poche de liquide au coude]
    links: { RG-57: zones d'appui du coude, RA-39: [hygromas, hygroma] }
  - label: bursite prérotulienne
    synonyms: [bursite prépatellaire, prepatellar bursitis, poche de liquide au genou]
    links:
      RG-57: [Hygroma aigu du genou, Hygroma chronique du genou]
      RA-39: [hygromas, hygroma]
  - label: compression du nerf cubital
    synonyms:
      [
        nerf cubital,
        nerf ulnaire,
        compression du nerf ulnaire,
        neuropathie ulnaire,
        ulnar nerve entrapment,
        nerf cubital coincé,
      ]
    links:
      RG-57: [Syndrome canalaire du nerf ulnaire, Syndrome de la loge de Guyon]
      RA-39: [compression du nerf cubital, Syndrome de la loge de Guyon]
  - label: syndrome du tunnel cubital
    synonyms:
      [
        syndrome de la gouttière épitrochléo-olécranienne,
        compression du nerf cubital au coude,
        compression du nerf ulnaire au coude,
        cubital tunnel syndrome,
      ]
    links:
      RG-57: Syndrome canalaire du nerf ulnaire
      RA-39: Syndrome de la gouttière épitrochléo-olécranienne
  - label: syndrome canalaire
    synonyms: [compression nerveuse, nerf comprimé, nerve entrapment]
    links:
      RG-57:
        [
          syndrome du tunnel radial,
          Syndrome canalaire du nerf ulnaire,
          Syndrome du canal carpien,
          Syndrome de la loge de Guyon,
          compression du nerf sciatique poplité externe,
        ]
      RA-39:
        [
          compression du nerf cubital,
          Syndrome du canal carpien,
          Syndrome de la loge de Guyon,
          compression du nerf sciatique poplité externe,
        ]
  - label: canal carpien
    synonyms:
      [
        syndrome du canal carpien,
        SCC,
        canaux carpiens,
        tunnel carpien,
        nerf médian,
        compression du nerf médian,
        carpal tunnel syndrome,
      ]
    links: { RG-57: Syndrome du canal carpien, RA-39: Syndrome du canal carpien }
  - label: syndrome de la loge de Guyon
    synonyms:
      [
        loge de Guyon,
        canal de Guyon,
        compression du nerf ulnaire au poignet,
        Guyon's canal syndrome,
      ]
    links: { RG-57: Syndrome de la loge de Guyon, RA-39: Syndrome de la loge de Guyon }
  - label: fourmillements des mains
    synonyms:
      [
        fourmillements des doigts,
        fourmis dans les mains,
        fourmis dans les doigts,
        engourdissement des mains,
        engourdissement des doigts,
        mains engourdies,
        doigts engourdis,
        picotements des doigts,
        paresthésies des mains,
        acroparesthésies,
        hand numbness,
        main endormie,
        mains qui s'endorment,
      ]
    links:
      RG-57:
        [
          Syndrome canalaire du nerf ulnaire,
          Syndrome du canal carpien,
          Syndrome de la loge de Guyon,
        ]
      RG-69: troubles prolongés de la sensibilité
      RA-29: troubles prolongés de la sensibilité
      RA-39: [compression du nerf cubital, Syndrome du canal carpien, Syndrome de la loge de Guyon]
  - label: tendinite des fléchisseurs
    synonyms:
      [
        tendinite des extenseurs,
        flexor tendinitis,
        tendinite des radiaux,
        syndrome de l'intersection,
      ]
    links: { RG-57: [Tendinite, Ténosynovite], RA-39: Poignet main et doigt }
  - label: ténosynovite
    synonyms: [inflammation de la gaine du tendon, tenosynovitis]
    links: { RG-57: Ténosynovite, RA-39: Ténosynovite }
  - label: tendinite de De Quervain
    synonyms:
      [
        De Quervain,
        ténosynovite de De Quervain,
        maladie de De Quervain,
        syndrome de De Quervain,
        De Quervain's tenosynovitis,
      ]
    links: { RG-57: Ténosynovite, RA-39: Ténosynovite }
  - label: doigt à ressaut
    synonyms:
      [
        doigt à ressort,
        pouce à ressaut,
        ténosynovite sténosante,
        trigger finger,
        doigt bloqué,
        doigt qui se bloque,
        doigt gâchette,
      ]
    links: { RG-57: Ténosynovite, RA-39: Ténosynovite }
  - label: compression du nerf sciatique poplité externe
    synonyms:
      [
        SPE,
        nerf fibulaire commun,
        nerf péronier,
        paralysie du nerf fibulaire,
        peroneal nerve entrapment,
      ]
    links:
      RG-57: compression du nerf sciatique poplité externe
      RA-39: compression du nerf sciatique poplité externe
  - label: tendinite du genou
    synonyms: [tendinopathie du genou, knee tendinitis]
    links:
      RG-57:
        [
          Tendinopathie sous quadricipitale,
          Tendinopathie de la patte d'oie,
          Syndrome de la bandelette ilio-tibiale,
          Tendinopathie quadricipitale,
        ]
      RA-39: [Tendinite sous-quadricipitale ou rotulienne, Tendinite de la patte d'oie]
  - label: tendinite rotulienne
    synonyms:
      [
        tendinopathie rotulienne,
        tendinopathie patellaire,
        tendinite sous-quadricipitale,
        tendon rotulien,
        tendinite de la rotule,
        patellar tendinitis,
      ]
    links:
      RG-57: Tendinopathie sous quadricipitale
      RA-39: Tendinite sous-quadricipitale ou rotulienne
  - label: tendinite du quadriceps
    synonyms: [tendinopathie quadricipitale, tendinite quadricipitale, quadriceps tendinitis]
    links: { RG-57: Tendinopathie quadricipitale, RA-39: Tendinite sous-quadricipitale }
  - label: tendinite de la patte d'oie
    synonyms: [tendinopathie de la patte d'oie, tendinite ansérine, pes anserine tendinitis]
    links: { RG-57: Tendinopathie de la patte d'oie, RA-39: Tendinite de la patte d'oie }
  - label: syndrome de la bandelette ilio-tibiale
    synonyms: [syndrome de l'essuie-glace, tendinite du fascia lata, TFL, iliotibial band syndrome]
    links: { RG-57: Syndrome de la bandelette ilio-tibiale }
  - label: tendinite d'Achille
    synonyms:
      [
        tendon d'Achille,
        talon d'Achille,
        tendinopathie d'Achille,
        tendinite achilléenne,
        tendinopathie achilléenne,
        tendinopathie calcanéenne,
        tendinite de la cheville,
        tendinite du talon,
        Achilles tendinitis,
      ]
    links: { RG-57: Tendinopathie d'Achille, RA-39: Tendinite achiléenne }
  - label: ménisque
    synonyms:
      [
        lésion méniscale,
        méniscopathie,
        méniscose,
        syndrome méniscal,
        ménisque interne,
        ménisque externe,
        ménisque usé,
        meniscus,
        ménisque abîmé,
        ménisque médial,
        ménisque latéral,
        corne postérieure du ménisque,
        méniscectomie,
      ]
    classes: [meniscus-lesions]
  - label: fissure du ménisque
    synonyms:
      [
        fissure méniscale,
        rupture du ménisque,
        déchirure du ménisque,
        meniscal tear,
        ménisque déchiré,
        ménisque fissuré,
        anse de seau,
      ]
    links:
      RG-79: Lésions chroniques à caractère dégénératif du ménisque
      RA-53: fissuration ou rupture du ménisque
  - label: lésion du cartilage du genou
    synonyms: [chondropathie du genou, knee cartilage lesion]
    classes: [knee-cartilage-lesions]
  - label: hernie discale
    synonyms:
      [
        hernie discale lombaire,
        hernie lombaire,
        conflit disco-radiculaire,
        hernie discale L4-L5,
        herniated disc,
        slipped disc,
        lumbar disc herniation,
        hernie discale foraminale,
        double hernie discale,
        récidive de hernie discale,
        discectomie lombaire,
        lomboradiculalgie,
      ]
    classes: [lumbar-disc-herniation]
  - label: sciatique
    synonyms:
      [
        lombosciatique,
        sciatalgie,
        lombosciatalgie,
        névralgie sciatique,
        sciatique paralysante,
        hernie discale L5-S1,
        sciatica,
        sciatique hyperalgique,
      ]
    links:
      RG-97: sciatique par hernie discale
      RG-98: sciatique par hernie discale
      RA-57: sciatique par hernie discale
      RA-57bis: sciatique par hernie discale
  - label: cruralgie
    synonyms:
      [
        radiculalgie crurale,
        lombocruralgie,
        névralgie crurale,
        nerf crural,
        névralgie fémorale,
        hernie discale L2-L3,
        hernie discale L3-L4,
        femoral neuralgia,
      ]
    links:
      RG-97: radiculalgie crurale par hernie discale
      RG-98: radiculalgie crurale par hernie discale
      RA-57: radiculalgie crurale par hernie discale
      RA-57bis: radiculalgie crurale par hernie discale
  - label: lombalgie
    synonyms: [lombalgie chronique, douleur lombaire, lumbago, tour de reins, low back pain]
    classes: [low-back-conditions]
  - label: mal de dos
    synonyms:
      [
        maux de dos,
        douleur au dos,
        dos bloqué,
        mal en bas du dos,
        problème de dos,
        rachialgie,
        dorsalgie,
        backache,
        back pain,
        dos abîmé,
        dos cassé,
        dos usé,
      ]
    classes: [low-back-conditions]
  - label: mal aux reins
    classes: [low-back-conditions]
  - label: discopathie lombaire
    synonyms:
      [
        discopathie,
        discopathie dégénérative,
        disque intervertébral,
        protrusion discale,
        lumbar disc disease,
        disque abîmé,
        disque écrasé,
        pincement discal,
        tassement discal,
      ]
    classes: [low-back-conditions]
  - label: radiculalgie
    synonyms: [radiculopathie, douleur radiculaire, radiculite, radiculopathy]
    classes: [lumbar-disc-herniation]
    links:
      RG-19: douleurs radiculaires
      RG-24: névrite radiculaire
      RA-5bis: douleurs radiculaires
      RA-6: névrite radiculaire
    main:
      label: radiculalgie ou radiculopathie par hernie discale lombaire
      tables: [RG-97, RG-98, RA-57, RA-57bis]
  - label: arthrose
    synonyms: [osteoarthritis]
    links: { RG-69: arthrose du coude, RA-29: arthrose du coude }
  - label: arthrose du coude
    synonyms: [ostéophytose du coude, arthrose hyperostosante du coude, elbow osteoarthritis]
    links: { RG-69: arthrose du coude, RA-29: arthrose du coude }
  - label: maladie de Kienböck
    synonyms:
      [
        Kienböck,
        ostéonécrose du semi-lunaire,
        nécrose du semi-lunaire,
        nécrose du lunatum,
        lunatomalacie,
        Kienböck's disease,
      ]
    links: { RG-69: ostéonécrose du semi-lunaire, RA-29: ostéonécrose du semi-lunaire }
  - label: ostéonécrose du scaphoïde
    synonyms: [maladie de Köhler, maladie de Preiser, nécrose du scaphoïde, scaphoid osteonecrosis]
    links: { RG-69: ostéonécrose du scaphoïde carpien, RA-29: ostéonécrose du scaphoïde carpien }
  - label: ostéonécrose
    synonyms: [nécrose osseuse, osteonecrosis]
    classes: [carpal-osteonecrosis]
    links:
      RG-5: nécrose du maxillaire inférieur
      RG-6: Radionécrose osseuse
      RG-29: Ostéonécrose
      RA-20: Radio-nécrose osseuse
  - label: ostéonécrose de la hanche
    synonyms:
      [
        nécrose de la hanche,
        ostéonécrose de la tête fémorale,
        ostéonécrose dysbarique,
        dysbaric osteonecrosis,
      ]
    links:
      RG-29: "Ostéonécrose avec ou sans atteinte articulaire intéressant l'épaule, la hanche"
  - label: syndrome des vibrations main-bras
    synonyms: [syndrome vibratoire, HAVS, hand-arm vibration syndrome]
    links:
      RG-69: [Affections ostéo-articulaires, Troubles angioneurotiques de la main]
      RA-29: [Affections ostéo-articulaires, Troubles angioneurotiques de la main]
  - label: syndrome du marteau hypothénar
    synonyms:
      [
        marteau hypothénarien,
        anévrisme de l'artère cubitale,
        thrombose de l'artère cubitale,
        thrombose de l'artère ulnaire,
        hypothenar hammer syndrome,
      ]
    links: { RG-69: syndrome du marteau hypothénar, RA-29: syndrome du marteau hypothénar }
  - label: arthrite
    synonyms: [inflammation articulaire, rhumatisme inflammatoire, arthritis]
    classes: [arthritis]
  - label: polyarthrite
    synonyms: [polyarthritis]
    links:
      RG-24: polyarthrite
      RG-45: polyarthrite
      RG-88: polyarthrite
      RA-6: polyarthrite
      RA-22: polyarthrite rhumatoïde
      RA-33: polyarthrite
      RA-51: polyarthrite
  - label: polyarthrite rhumatoïde
    synonyms: [arthrite rhumatoïde, rheumatoid arthritis]
    links:
      RG-25: lésions pleuro-pneumoconiotiques à type rhumatoïde
      RA-22: polyarthrite rhumatoïde
  - label: arthrite septique
    synonyms: [arthrite infectieuse, arthrite suppurée, septic arthritis]
    links:
      RG-24: arthrite séreuse ou suppurée
      RG-40: ostéo-arthrite
      RG-76: complications articulaires
      RG-92: arthrites inflammatoires ou septiques
      RA-6: arthrites séreuses ou suppurées
      RA-16: ostéoarthrite
      RA-55: arthrites inflammatoires ou septiques
  - label: monoarthrite
    synonyms: [monoarthritis]
    links: { RG-24: monoarthrite, RG-88: monoarthrite, RA-6: monoarthrite, RA-51: monoarthrite }
  - label: oligoarthrite
    synonyms: [oligoarthritis]
    links: { RG-19: oligoarthrite régressive, RA-5bis: oligoarthrite régressive }
  - label: ostéo-arthrite
    synonyms: [infection ostéo-articulaire, bone and joint infection]
    links:
      RG-24: ostéo-arthrite
      RG-40: ostéo-arthrite
      RA-6: ostéo-arthrite
      RA-16: ostéoarthrite
  - label: synovite
    synonyms: [synovitis]
    links: { RG-40: synovite, RG-57: Ténosynovite, RA-16: synovite, RA-39: Ténosynovite }
  - label: ostéite
    synonyms: [infection osseuse, osteitis]
    links: { RG-24: ostéite, RG-40: ostéo-arthrite, RA-6: ostéite, RA-16: ostéoarthrite }
  - label: spondylodiscite
    synonyms: [spondylodiscitis]
    links: { RG-24: spondylodiscite, RA-6: spondylodiscite }
  - label: sacro-iliite
    synonyms: [sacrocoxite, sacroiliitis]
    links: { RG-24: sacrocoxite, RA-6: sacro-coxite }
  - label: ostéomalacie
    synonyms: [ramollissement des os, osteomalacia]
    links: { RG-5: Ostéomalacie, RG-61: Ostéomalacie, RA-42: Ostéomalacie }
  - label: fracture spontanée
    synonyms: [spontaneous fracture]
    links:
      RG-61: Ostéomalacie avec ou sans fractures spontanées
      RA-42: Ostéomalacie avec ou sans fractures spontanées
  - label: nécrose de la mâchoire
    synonyms: [nécrose du maxillaire, ostéonécrose de la mandibule, nécrose phosphorée, phossy jaw]
    links: { RG-5: nécrose du maxillaire inférieur }
  - label: radionécrose osseuse
    synonyms: [ostéoradionécrose, osteoradionecrosis]
    links: { RG-6: Radionécrose osseuse, RA-20: Radio-nécrose osseuse }
  - label: fluorose
    synonyms:
      [
        fluorose osseuse,
        ostéocondensation,
        ostéosclérose,
        syndrome ostéo-ligamentaire,
        skeletal fluorosis,
      ]
    links: { RG-32: Syndrome ostéo-ligamentaire }
  - label: crampes
    synonyms: [cramps]
    links:
      RG-34: crampes abdominales
      RG-58: Crampes musculaires
      RG-69: crampes de la main
      RA-11: crampes abdominales
      RA-29: crampes de la main
  - label: crampes de chaleur
    synonyms: [heat cramps]
    links: { RG-58: Crampes musculaires avec sueurs profuses }
  - label: acro-ostéolyse
    synonyms: [ostéolyse des phalanges, acro-osteolysis]
    links: { RG-52: Ostéolyse des phalanges unguéales des mains }
