lawAsOf: 2026-12-03
steps:
  - id: declaration
    actorId: cpam
    agriculturalActorId: msa
    title: { fr: Déclarer la maladie, en: Declare the disease }
    paragraphs:
      - fr: >-
          C’est à vous de déclarer la maladie à votre caisse : la CPAM, la MSA si vous relevez du
          régime agricole, ou la CGSS outre-mer. Faites-le même si vous avez déjà envoyé un arrêt de
          travail. La caisse se charge d’informer votre employeur.
        en: >-
          It is up to you to declare the disease to your fund: the CPAM, the MSA if you are in the
          agricultural scheme, or the CGSS overseas. Do so even if you have already sent a sick
          note. The fund informs your employer.
      - fr: >-
          Voyez d’abord un médecin : son certificat médical initial (étape suivante) doit accompagner
          la déclaration.
        en: >-
          See a doctor first: the initial medical certificate (next step) must go with the
          declaration.
      - fr: >-
          Si les 15 jours sont passés, déclarez quand même : vos droits ne se prescrivent qu’au bout
          de 2 ans. Le « délai de prise en charge » d’un tableau n’est pas un délai pour déclarer.
        en: >-
          If the 15 days have passed, declare anyway: your rights lapse only after 2 years. The
          coverage delay (“délai de prise en charge”) of a table is not a filing deadline.
      - fr: >-
          Si des pesticides peuvent être en cause, le Fonds d’indemnisation des victimes de
          pesticides (FIVP) étudie la demande. Envoyez-la à votre caisse, qui la transmet, ou
          directement au fonds.
        en: >-
          If pesticides may be the cause, the compensation fund for pesticide victims (FIVP) handles
          the claim. Send it to your usual fund, which forwards it, or directly to the FIVP.
      - fr: >-
          Ce guide ne couvre pas les fonctionnaires, l’assurance volontaire, Mayotte ni le régime
          agricole local d’Alsace-Moselle.
        en: >-
          This guide does not cover civil servants, voluntary insurance, Mayotte or the local
          agricultural scheme of Alsace-Moselle.
      - &amendedArticleNotice
        fr: >-
          Attention : cette étape repose en partie sur l’article L. 461-1 du code de la sécurité
          sociale, qui a changé le 1er janvier 2027. Ce guide ne dispose pas de sa nouvelle
          rédaction : lisez l’article en lien ou demandez à votre caisse.
        en: >-
          Please note: this step rests partly on article L. 461-1 of the Social Security Code, which
          changed on 1 January 2027. This guide does not have its new wording: read the linked
          article or ask your fund.
    documents:
      - fr: 'Régime général : déclaration de maladie professionnelle (Cerfa 16130*01)'
        en: 'General scheme: occupational disease declaration (Cerfa 16130*01)'
      - fr: 'Régime agricole : déclaration du salarié (Cerfa 10131*05) ou de l’exploitant (Cerfa 13661*04)'
        en: 'Agricultural scheme: declaration for employees (Cerfa 10131*05) or farmers (Cerfa 13661*04)'
      - fr: Deux exemplaires du certificat médical initial
        en: Two copies of the initial medical certificate
      - fr: >-
          Si vous êtes salarié, l’attestation de salaire (Cerfa 11137*03 au régime général), sauf si
          l’employeur l’envoie lui-même
        en: >-
          If you are an employee, the salary certificate (Cerfa 11137*03 in the general scheme),
          unless your employer sends it directly
    timeLimits:
      - scheme: general
        duration: { fr: 15 jours, en: 15 days }
        description:
          fr: Vous déclarez la maladie à la CPAM. Le délai part du début de votre arrêt de travail.
          en: You declare the disease to the CPAM. The period runs from the day you stop work.
      - scheme: agricultural
        duration: { fr: 15 jours, en: 15 days }
        description:
          fr: >-
            Vous déclarez la maladie à la MSA, avec une preuve de la date de réception. Pour un
            salarié, le délai part du début de l’arrêt de travail. Pour un exploitant, il part de la
            première constatation de l’origine professionnelle, et un retard décale les indemnités
            journalières.
          en: >-
            You declare the disease to the MSA, with proof of the date of receipt. For an employee,
            the period runs from stopping work. For a self-employed farmer, it runs from the first
            finding of the occupational origin, and a late declaration postpones daily allowances.
      - scheme: both
        duration: { fr: 3 mois, en: 3 months }
        description:
          fr: >-
            Votre délai pour déclarer si la maladie a été constatée avant d’entrer dans un tableau.
            Il part de l’entrée en vigueur du tableau créé ou révisé.
          en: >-
            Your time to declare if the disease was found before a table covered it. It runs from
            the day the new or revised table takes effect.
      - scheme: both
        duration: { fr: 2 ans, en: 2 years }
        description:
          fr: >-
            Votre dernier délai pour faire valoir vos droits. Il part, selon le cas, de l’arrêt de
            travail (ou, s’il est plus tardif, du certificat médical qui vous informe du lien
            possible avec le travail), de la fin des indemnités journalières ou de l’entrée de la
            maladie dans un tableau.
          en: >-
            Your final time limit to claim. Depending on the case, it runs from stopping work (or,
            if later, from the medical certificate that tells you of the possible link with work),
            from the end of daily allowances or from the day the disease entered a table.
    references:
      [
        form-16130,
        form-10131,
        form-13661,
        CSS L. 461-1,
        CSS L. 461-5,
        CSS R. 461-5,
        CSS R. 461-6,
        CSS L. 431-2,
        CSS D. 491-1,
        CRPM R. 751-30,
        CRPM D. 752-65,
        CRPM L. 752-8,
        service-public-claim,
      ]

  - id: certificate
    actorId: cpam
    agriculturalActorId: msa
    title: { fr: Le certificat médical, en: The medical certificate }
    paragraphs:
      - fr: >-
          Un médecin, par exemple votre médecin traitant, rédige le certificat médical initial. Il y
          indique la maladie, les signes constatés et les suites probables. Joignez deux exemplaires
          à la déclaration et gardez le troisième.
        en: >-
          A doctor, such as your GP, writes the initial medical certificate. It states the disease,
          the signs observed and the likely consequences. Attach two copies to the declaration and
          keep the third.
      - fr: >-
          Apportez vos documents médicaux les plus anciens. La « première constatation médicale » est
          le jour où un médecin a observé les premiers signes, même avant le diagnostic. Le
          médecin-conseil de la caisse en fixe la date.
        en: >-
          Bring your oldest medical records. The “first medical finding” is the day a doctor
          observed the first signs, even before the diagnosis. The fund’s medical adviser sets this
          date.
      - fr: >-
          Cette date compte : le délai de prise en charge d’un tableau est le temps maximal entre la
          fin de votre exposition et cette première constatation.
        en: >-
          This date matters: the coverage delay of a table is the longest time allowed between the
          end of your exposure and this first finding.
      - fr: >-
          Pour les certificats établis à partir du 30 septembre 2026, 55 tableaux n’imposent plus
          certains examens. Les examens nécessaires au diagnostic restent à fournir.
        en: >-
          For certificates dated 30 September 2026 or later, 55 tables no longer prescribe certain
          examinations. You must still supply those needed for the diagnosis.
      - *amendedArticleNotice
    documents:
      - fr: Certificat médical initial, en trois exemplaires
        en: Initial medical certificate, in three copies
      - fr: Résultats des examens nécessaires au diagnostic
        en: Results of the examinations needed for the diagnosis
    timeLimits:
      - scheme: both
        duration: { fr: Selon le tableau, en: Set by the table }
        description:
          fr: >-
            Un médecin doit avoir constaté les premiers signes avant la fin du délai de prise en
            charge, compté depuis la fin de l’exposition. Au-delà, une reconnaissance reste possible
            (dernière étape).
          en: >-
            A doctor must have observed the first signs before the coverage delay ends, counted
            from the end of exposure. After that, recognition is still possible (last step).
    references:
      [
        CSS L. 461-1,
        CSS L. 461-5,
        CSS L. 461-2,
        CSS D. 461-1-1,
        CSS R. 461-9,
        CRPM L. 751-7,
        decree-2026-901,
        decree-2026-902,
      ]

  - id: investigation
    actorId: cpam
    agriculturalActorId: msa
    title: { fr: L’enquête de la caisse, en: The fund’s investigation }
    paragraphs:
      - fr: >-
          La caisse vérifie les conditions du tableau : la maladie, le délai de prise en charge et,
          s’il y a lieu, la durée d’exposition et les travaux. Si elles sont toutes remplies, la
          maladie est présumée professionnelle : vous n’avez pas à prouver que le travail l’a causée.
        en: >-
          The fund checks the conditions of the table: the disease, the coverage delay and, where
          they apply, the length of exposure and the work. If all are met, the disease is presumed
          occupational: you do not have to prove that work caused it.
      - fr: >-
          Vous recevez un questionnaire, et votre employeur aussi. Décrivez vos postes, vos gestes,
          les produits utilisés et les dates, y compris chez vos anciens employeurs. La caisse peut
          aussi enquêter ou vous convoquer chez son médecin-conseil.
        en: >-
          You receive a questionnaire, and so does your employer. Describe your jobs, your tasks,
          the products used and the dates, including with former employers. The fund may also make
          inquiries or have its medical adviser examine you.
      - fr: >-
          Avant la décision, vous et votre employeur pouvez lire le dossier et faire des
          observations. Notez les dates annoncées par la caisse, car ce délai est court.
        en: >-
          Before the decision, you and your employer can read the file and comment on it. Note the
          dates that the fund gives you, as this period is short.
      - fr: >-
          Un délai en « jours francs » se compte en jours entiers, sans le jour de départ.
        en: >-
          A period in “clear days” is counted in whole days, without the starting day.
      - fr: >-
          À la MSA, ces délais valent pour les maladies déclarées depuis le 1er janvier 2026. Pour une
          maladie liée aux pesticides, c’est le FIVP qui étudie le dossier et décide.
        en: >-
          At the MSA, these time limits apply to diseases declared since 1 January 2026. For a
          disease linked to pesticides, the FIVP investigates and decides.
      - *amendedArticleNotice
    documents:
      - fr: Questionnaire de la caisse, à remplir et à renvoyer
        en: The fund’s questionnaire, to complete and return
      - fr: Si vous en avez, les documents qui décrivent vos emplois et vos expositions
        en: Any documents you have that describe your jobs and your exposure
    timeLimits:
      - scheme: both
        duration: { fr: 30 jours francs, en: 30 clear days }
        description:
          fr: Vous et votre employeur renvoyez le questionnaire. Le délai part de sa réception.
          en: You and your employer return the questionnaire. The period runs from its receipt.
      - scheme: both
        duration: { fr: 100 jours francs, en: 100 clear days }
        description:
          fr: >-
            La caisse vous ouvre le dossier, en vous prévenant au moins 10 jours francs avant. Le
            délai part du jour où elle a la déclaration, le certificat et les examens nécessaires.
          en: >-
            The fund opens the file to you, with at least 10 clear days of notice. The period runs
            from the day it has the declaration, the certificate and the necessary examinations.
      - scheme: both
        duration: { fr: 10 jours francs, en: 10 clear days }
        description:
          fr: Vous lisez le dossier et faites vos observations. Le délai part de son ouverture.
          en: You read the file and make your comments. The period runs from the day it opens.
    references:
      [
        CSS L. 461-1,
        CSS R. 461-9,
        CSS R. 441-14,
        CSS L. 491-2,
        CRPM R. 751-115,
        CRPM R. 752-69,
        service-public-claim,
      ]

  - id: decision
    actorId: cpam
    agriculturalActorId: msa
    title: { fr: La décision, en: The decision }
    paragraphs:
      - fr: >-
          La caisse reconnaît la maladie, refuse, ou transmet le dossier au comité régional (étape
          suivante). Sa décision est motivée et un refus indique comment le contester. Si elle ne
          vous notifie rien dans le délai, la maladie est reconnue.
        en: >-
          The fund recognises the disease, refuses, or refers the file to the regional committee
          (next step). Its decision gives reasons, and a refusal says how to appeal. If it notifies
          you of nothing in time, the disease is recognised.
      - fr: >-
          Si la maladie est reconnue, les soins liés sont pris en charge. Vous pouvez recevoir des
          indemnités journalières pendant un arrêt de travail, et une indemnisation en cas
          d’incapacité permanente.
        en: >-
          If the disease is recognised, the related care is covered. You may receive daily
          allowances during sick leave, and compensation for a permanent disability.
      - fr: >-
          Pour contester un refus, écrivez d’abord à la commission de recours amiable de la caisse
          (CRA), ou à la commission médicale de recours amiable (CMRA) si le désaccord est médical.
          Vous pourrez ensuite saisir le tribunal. Les délais de recours ne s’imposent à vous que
          s’ils vous ont été indiqués par écrit.
        en: >-
          To appeal a refusal, write first to the fund’s appeals commission (CRA), or to the medical
          appeals commission (CMRA) if the dispute is medical. You can then go to court. The time
          limits for appeals bind you only if you were told of them in writing.
    documents:
      - fr: Notification de la décision, à conserver et à joindre en copie à un recours
        en: Notice of the decision, to keep and to copy with any appeal
      - fr: >-
          Feuille de maladie professionnelle remise par la caisse (Cerfa 11383*02 au régime général),
          à montrer aux soignants
        en: >-
          Treatment form issued by the fund (Cerfa 11383*02 in the general scheme), to show to
          health professionals
    timeLimits:
      - scheme: both
        duration: { fr: 120 jours francs, en: 120 clear days }
        description:
          fr: >-
            La caisse décide ou saisit le comité régional. Le délai part du jour où elle a la
            déclaration, le certificat et les examens nécessaires.
          en: >-
            The fund decides or refers the file to the regional committee. The period runs from the
            day it has the declaration, the certificate and the necessary examinations.
      - scheme: both
        duration: { fr: 2 mois, en: 2 months }
        description:
          fr: Vous contestez un refus devant la commission de recours. Le délai part de sa notification.
          en: You appeal a refusal to the appeals commission. The period runs from its notification.
      - scheme: both
        duration: { fr: 2 ou 4 mois, en: 2 or 4 months }
        description:
          fr: >-
            La commission répond à votre recours. Sans réponse après 2 mois (CRA) ou 4 mois (CMRA),
            vous pouvez le considérer comme rejeté.
          en: >-
            The commission answers your appeal. With no answer after 2 months (CRA) or 4 months
            (CMRA), you may treat it as rejected.
      - scheme: both
        duration: { fr: 2 mois, en: 2 months }
        description:
          fr: Vous saisissez le tribunal. Le délai part du rejet de votre recours, notifié ou implicite.
          en: You go to court. The period runs from the rejection of your appeal, notified or implied.
    references:
      [
        CSS R. 461-9,
        CSS R. 441-18,
        CSS R. 142-1,
        CSS R. 142-1-A,
        CSS R. 142-6,
        CSS R. 142-8,
        CSS R. 142-8-5,
        CRPM D. 751-121-1,
        CRPM D. 752-74,
        service-public-claim,
      ]

  - id: committee
    actorId: crrmp
    agriculturalActorId: crrmp
    title: { fr: Le comité régional, en: The regional committee }
    paragraphs:
      - fr: >-
          Une maladie peut être reconnue même si elle ne correspond pas à un tableau. La déclaration
          est la même : c’est la caisse qui saisit le comité régional de reconnaissance des maladies
          professionnelles (CRRMP), et elle doit suivre son avis.
        en: >-
          A disease can be recognised even if it does not fit a table. The declaration is the same:
          the fund refers the file to the regional recognition committee (CRRMP), and must follow
          its opinion.
      - fr: >-
          Votre maladie figure dans un tableau, mais le délai de prise en charge, la durée
          d’exposition ou la liste limitative des travaux n’est pas respecté ? Il faut établir que
          votre travail habituel l’a directement causée.
        en: >-
          Is your disease in a table, but the coverage delay, the length of exposure or the limitative
          list of work is not met? It must be shown that your usual work directly caused it.
      - fr: >-
          Votre maladie ne figure dans aucun tableau, comme une maladie psychique ? Il faut établir
          que votre travail habituel l’a essentiellement et directement causée, et qu’elle entraîne
          une incapacité permanente professionnelle d’au moins 25 % ou le décès.
        en: >-
          Is your disease in no table, such as a mental disorder? It must be shown that your usual
          work essentially and directly caused it, and that it leads to a permanent occupational
          disability of at least 25% or to death.
      - fr: >-
          Le comité est composé de médecins. Il étudie le dossier et n’est pas tenu de vous entendre :
          ajoutez-y tout ce qui montre le lien avec votre travail.
        en: >-
          The committee is made up of doctors. It studies the file and does not have to hear you, so
          add everything that shows the link with your work.
      - fr: >-
          Un refus se conteste dans les 2 mois, comme à l’étape précédente ; le tribunal demande alors
          l’avis du comité d’une autre région. Pour les pesticides, le comité du FIVP remplace le
          comité régional.
        en: >-
          A refusal can be appealed within 2 months, as in the previous step; the court then asks
          another region’s committee for an opinion. For pesticides, the FIVP’s own committee
          replaces the regional one.
      - *amendedArticleNotice
      - fr: >-
          Cette réforme retire certains dossiers au comité. D’après le projet de loi, ceux où seul le
          délai de prise en charge est dépassé iraient à des médecins-conseils.
        en: >-
          This reform takes some files away from the committee. According to the bill, those that
          fail only the coverage delay would go to medical advisers.
    documents:
      - fr: Vos observations et toute pièce utile sur votre maladie et votre travail
        en: Your comments and any useful evidence about your disease and your work
      - fr: Avis du médecin du travail et rapport de l’employeur, si la caisse les leur demande
        en: The occupational physician’s opinion and the employer’s report, if the fund asks them
      - fr: Rapport du service médical, que la caisse ajoute au dossier
        en: The medical service’s report, which the fund adds to the file
    timeLimits:
      - scheme: both
        duration: { fr: 30 jours francs, en: 30 clear days }
        description:
          fr: >-
            Vous complétez le dossier et faites vos observations, une fois le comité saisi. La
            caisse vous indique la date limite.
          en: >-
            You add evidence and comments to the file, once it is referred to the committee. The
            fund tells you the deadline.
      - scheme: both
        duration: { fr: 10 jours francs, en: 10 clear days }
        description:
          fr: Après ces 30 jours, vous pouvez encore faire des observations, sans ajouter de pièce.
          en: After those 30 days, you can still comment, but not add evidence.
      - scheme: both
        duration: { fr: 110 jours francs, en: 110 clear days }
        description:
          fr: Le comité rend son avis. Le délai part du jour où la caisse le saisit.
          en: The committee gives its opinion. The period runs from the referral.
      - scheme: both
        duration: { fr: 120 jours francs, en: 120 clear days }
        description:
          fr: La caisse vous notifie sa décision. Ce nouveau délai part du jour où elle saisit le comité.
          en: The fund notifies you of its decision. This new period runs from the referral.
    references:
      [
        CSS L. 461-1,
        CSS L. 461-1 (version de 2026),
        CSS R. 461-8,
        CSS R. 461-10,
        CSS D. 461-27,
        CSS D. 461-29,
        CSS D. 461-30,
        CSS R. 142-17-2,
        CSS D. 491-5,
        CRPM R. 751-115,
        senate-amendment-708,
      ]
