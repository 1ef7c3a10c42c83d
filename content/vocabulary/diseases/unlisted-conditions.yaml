# Conditions that no table lists. They have no links, so an exact match yields the no_table notice.
entries:
  - label: burn-out
    synonyms:
      [
        épuisement professionnel,
        syndrome d'épuisement professionnel,
        surmenage,
        occupational burnout,
      ]
  - label: bore-out
    synonyms: [brown-out]
  - label: stress
    synonyms: [stress chronique, stress au travail, work-related stress]
  - label: stress post-traumatique
    synonyms:
      [
        état de stress post-traumatique,
        syndrome de stress post-traumatique,
        trouble de stress post-traumatique,
        ESPT,
        TSPT,
        SSPT,
        PTSD,
        psychotraumatisme,
        post-traumatic stress disorder,
      ]
  - label: harcèlement moral
    synonyms: [harcèlement, mobbing, workplace bullying]
  - label: harcèlement sexuel
    synonyms: [sexual harassment]
  - label: risques psychosociaux
    synonyms: [RPS, souffrance au travail, souffrance psychique, charge mentale, psychosocial risks]
  - label: dépression réactionnelle
    synonyms:
      [
        dépression professionnelle,
        dépression liée au travail,
        dépression au travail,
        syndrome anxio-dépressif,
        état anxio-dépressif,
        trouble de l'adaptation,
        reactive depression,
      ]
  - label: trouble anxieux généralisé
    synonyms: [anxiété généralisée, generalised anxiety disorder]
  - label: troubles du sommeil
    synonyms: [insomnie, insomnia, sleep disorder]
  - label: apnée du sommeil
    synonyms: [syndrome d'apnées du sommeil, sleep apnoea]
  - label: addiction
    synonyms: [alcoolisme, toxicomanie, alcoholism]
  - label: fibromyalgie
    synonyms: [syndrome fibromyalgique, fibromyalgia]
  - label: syndrome de fatigue chronique
    synonyms: [chronic fatigue syndrome]
  - label: hernie cervicale
    synonyms:
      [
        hernie discale cervicale,
        hernie discale C5-C6,
        hernie discale C6-C7,
        discopathie cervicale,
        cervical disc herniation,
      ]
  - label: cervicalgie
    synonyms:
      [
        cervicales,
        mal au cou,
        douleur au cou,
        mal aux cervicales,
        douleur cervicale,
        nuque,
        mal à la nuque,
        rachis cervical,
        torticolis,
        neck pain,
      ]
  - label: névralgie cervico-brachiale
    synonyms: [NCB, cervicobrachialgie, radiculopathie cervicale, cervical radiculopathy]
  - label: arthrose cervicale
    synonyms: [cervicarthrose, uncarthrose, cervical spondylosis]
  - label: névralgie d'Arnold
    synonyms: [arnoldalgie, occipital neuralgia]
  - label: hernie discale dorsale
    synonyms: [hernie discale thoracique, thoracic disc herniation]
  - label: arthrose lombaire
    synonyms: [lombarthrose, arthrose du dos, lumbar spondylosis, discarthrose]
  - label: canal lombaire étroit
    synonyms: [sténose lombaire, lumbar spinal stenosis]
  - label: spondylolisthésis
    synonyms: [spondylolyse, lyse isthmique]
  - label: scoliose
    synonyms: [cyphose, scoliosis]
  - label: spondylarthrite ankylosante
    synonyms: [spondylarthrite, ankylosing spondylitis]
  - label: arthrose du pouce
    synonyms: [rhizarthrose, arthrose trapézo-métacarpienne, thumb osteoarthritis]
  - label: arthrose des doigts
    synonyms: [arthrose digitale, arthrose de la main, hand osteoarthritis]
  - label: arthrose du poignet
    synonyms: [wrist osteoarthritis]
  - label: arthrose de l'épaule
    synonyms:
      [
        omarthrose,
        arthrose acromio-claviculaire,
        arthropathie acromio-claviculaire,
        shoulder osteoarthritis,
      ]
  - label: arthrose du genou
    synonyms: [gonarthrose, arthrose fémoro-tibiale, knee osteoarthritis]
  - label: arthrose de la hanche
    synonyms: [coxarthrose, hip osteoarthritis]
  - label: arthrose de la cheville
    synonyms: [arthrose du pied, ankle osteoarthritis]
  - label: tendinopathie calcifiante
    synonyms:
      [
        tendinite calcifiante,
        tendinopathie calcifiante de l'épaule,
        tendinite calcifiante de l'épaule,
        tendinopathie calcifiante de la coiffe des rotateurs,
        calcification de l'épaule,
        calcific tendinitis,
      ]
  - label: tendinite de la hanche
    synonyms:
      [
        tendinite du moyen fessier,
        tendinopathie du moyen fessier,
        bursite trochantérienne,
        gluteal tendinopathy,
      ]
  - label: syndrome fémoro-patellaire
    synonyms: [syndrome rotulien, patellofemoral syndrome]
  - label: maladie de Dupuytren
    synonyms: [Dupuytren, Dupuytren's contracture]
  - label: kyste synovial
    synonyms: [kyste du poignet, ganglion cyst]
  - label: syndrome du défilé thoraco-brachial
    synonyms: [défilé thoraco-brachial, syndrome du défilé thoracique, thoracic outlet syndrome]
  - label: algodystrophie
    synonyms:
      [
        algoneurodystrophie,
        syndrome douloureux régional complexe,
        SDRC,
        complex regional pain syndrome,
      ]
  - label: dystonie de fonction
    synonyms: [crampe de l'écrivain, dystonie du musicien, focal dystonia]
  - label: épine calcanéenne
    synonyms: [épine de Lenoir, heel spur]
  - label: aponévrosite plantaire
    synonyms: [fasciite plantaire, plantar fasciitis]
  - label: hallux valgus
    synonyms: [bunion]
  - label: névrome de Morton
    synonyms: [syndrome de Morton, Morton's neuroma]
  - label: pubalgie
    synonyms: [athletic pubalgia]
  - label: ostéoporose
    synonyms: [osteoporosis]
  - label: hernie inguinale
    synonyms: [hernie de l'aine, inguinal hernia]
  - label: hernie ombilicale
    synonyms: [hernie abdominale, éventration, umbilical hernia]
  - label: varices des jambes
    synonyms:
      [
        varices,
        varices des membres inférieurs,
        insuffisance veineuse,
        jambes lourdes,
        varicose veins,
      ]
  - label: hémorroïdes
    synonyms: [haemorrhoids]
  - label: cancer du sein
    synonyms: [carcinome mammaire, tumeur du sein, breast cancer]
  - label: cancer du côlon
    synonyms: [cancer colorectal, cancer du rectum, cancer de l'intestin, colorectal cancer]
  - label: cancer de l'estomac
    synonyms: [cancer gastrique, stomach cancer]
  - label: cancer de l'œsophage
    synonyms: [oesophageal cancer]
  - label: cancer du pancréas
    synonyms: [pancreatic cancer]
  - label: cancer des voies biliaires
    synonyms: [cholangiocarcinome, bile duct cancer]
  - label: cancer de la thyroïde
    synonyms: [thyroid cancer]
  - label: cancer du testicule
    synonyms: [testicular cancer]
  - label: cancer de l'utérus
    synonyms: [cancer du col de l'utérus, cancer de l'endomètre, uterine cancer]
  - label: cancer de la bouche
    synonyms: [cancer de la langue, cancer de la cavité buccale, oral cancer]
  - label: cancer de l'oropharynx
    synonyms: [cancer des amygdales, oropharyngeal cancer]
  - label: mélanome
    synonyms: [mélanome malin, melanoma]
  - label: méningiome
    synonyms: [meningioma]
  - label: lymphome de Hodgkin
    synonyms: [Hodgkin, maladie de Hodgkin, lymphome hodgkinien, Hodgkin lymphoma]
  - label: hépatite alcoolique
    synonyms: [cirrhose alcoolique, alcoholic hepatitis]
  - label: ulcère de l'estomac
    synonyms: [ulcère gastrique, ulcère gastro-duodénal, peptic ulcer]
  - label: maladie de Crohn
    synonyms: [Crohn, rectocolite hémorragique, Crohn's disease]
  - label: nodules des cordes vocales
    synonyms: [nodules vocaux, polype des cordes vocales, vocal cord nodules]
  - label: sinusite
    synonyms: [sinusite chronique, sinusitis]
  - label: dysphonie
    synonyms: [troubles de la voix, extinction de voix, aphonie, forçage vocal, dysphonia]
  - label: fatigue visuelle
    synonyms: [fatigue oculaire, asthénopie, eye strain]
  - label: myopie
    synonyms: [myopia]
  - label: glaucome
    synonyms: [glaucoma]
  - label: DMLA
    synonyms: [dégénérescence maculaire, macular degeneration]
  - label: maladie de Ménière
    synonyms: [Ménière's disease]
  - label: maladie d'Alzheimer
    synonyms: [Alzheimer, Alzheimer's disease]
  - label: sclérose latérale amyotrophique
    synonyms: [SLA, maladie de Charcot, amyotrophic lateral sclerosis]
  - label: sclérose en plaques
    synonyms: [multiple sclerosis]
  - label: migraine
    synonyms: [migraine avec aura]
  - label: sarcoïdose
    synonyms: [sarcoidosis]
  - label: fièvre des métaux
    synonyms: [fièvre des fondeurs, metal fume fever]
  - label: psoriasis
    synonyms: [rhumatisme psoriasique]
  - label: vitiligo
  - label: engelures
    synonyms: [gelures, frostbite, chilblains]
  - label: coup de chaleur
    synonyms: [insolation, heat stroke]
  - label: VIH
    synonyms: [sida, HIV]
  - label: légionellose
    synonyms: [Legionella, légionelle, maladie du légionnaire, legionnaires' disease]
  - label: grippe
    synonyms: [grippe saisonnière, grippe aviaire, influenza]
  - label: paludisme
    synonyms: [malaria]
  - label: dengue
  - label: chikungunya
  - label: encéphalite à tiques
    synonyms: [tick-borne encephalitis]
  - label: toxoplasmose
    synonyms: [toxoplasmosis]
  - label: échinococcose
    synonyms: [kyste hydatique, echinococcosis]
  - label: listériose
    synonyms: [Listeria, listeriosis]
  - label: coqueluche
    synonyms: [whooping cough]
  - label: rougeole
    synonyms: [measles]
  - label: infertilité
    synonyms: [stérilité, infertility]
  - label: fausse couche
    synonyms: [avortement spontané, miscarriage]
  - label: endométriose
    synonyms: [endometriosis]
  - label: obésité
    synonyms: [surpoids, obesity]
  - label: hypothyroïdie
    synonyms: [hypothyroidism]
  - label: électrohypersensibilité
    synonyms: [électrosensibilité, electromagnetic hypersensitivity]
  - label: hypersensibilité chimique multiple
    synonyms: [multiple chemical sensitivity]
